from flask import Response, g

from dawr_server.api import BEARER_SCHEME_NAME, create_blueprint
from dawr_server.auth.codes import consume_code, create_code
from dawr_server.auth.guard import get_bearer_token
from dawr_server.auth.hashing import hash_email
from dawr_server.auth.schemas import Account, CodeRequest, VerifyRequest, VerifyResponse
from dawr_server.auth.sessions import create_session, revoke_session
from dawr_server.auth.tasks import send_code_mail
from dawr_server.auth.users import get_or_create_user
from dawr_server.database import db
from dawr_server.rate_limits import limiter
from dawr_server.settings import get_settings

sign_in_blueprint = create_blueprint("auth")
session_blueprint = create_blueprint("session", security_scheme=BEARER_SCHEME_NAME)

address_rate_limit = limiter.limit(
    lambda: get_settings().code_rate_limit_per_address, key_func=lambda: g.email_hash
)


@sign_in_blueprint.post("/auth/code", responses={204: None})
@limiter.limit(lambda: get_settings().code_rate_limit_per_ip)
def request_code(body: CodeRequest) -> Response:
    """Mail a sign-in code. The response is the same whether or not the account exists."""
    g.email_hash = hash_email(body.email)
    with address_rate_limit:
        code = create_code(body.email)
    send_code_mail.apply_async(
        (body.email, code, body.language),
        # Replaces the arguments in Celery's logs and events. The stubs omit this option.
        argsrepr="(hidden)",  # type: ignore[call-arg]
    )
    return Response(status=204)


@sign_in_blueprint.post("/auth/verify", responses={200: VerifyResponse})
@limiter.limit(lambda: get_settings().verify_rate_limit_per_ip)
def verify_code(body: VerifyRequest) -> VerifyResponse:
    """Exchange a sign-in code for a session token, creating the account if it is new."""
    consume_code(body.email, body.code)
    user = get_or_create_user(body.email)
    tokens = create_session(user.id)
    db.session.commit()
    return VerifyResponse(
        token=tokens.token,
        revocation_token=tokens.revocation_token,
        user=Account(id=user.id, email=user.email, created_at=user.created_at),
    )


@session_blueprint.delete("/auth/session", responses={204: None})
def delete_session() -> Response:
    """Sign out, with the session's token or its revocation token. A repeat also succeeds."""
    revoke_session(get_bearer_token())
    return Response(status=204)
