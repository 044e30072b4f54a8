from flask import Blueprint, request

from dawr_server.errors import ApiError
from dev.fake_mailer import FakeMailer


def create_dev_blueprint(mailer: FakeMailer) -> Blueprint:
    """Create the route that replaces an inbox for test logins and browser tests."""
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/last-code")
    def get_last_code() -> dict[str, str]:
        code = mailer.get_last_code(request.args["email"].strip().lower())
        if code is None:
            raise ApiError(404, "not_found", "email: no code was sent to this address")
        return {"code": code}

    return blueprint
