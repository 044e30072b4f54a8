"""flask-openapi set-up: views take and return pydantic models."""

from flask import Response
from flask.typing import ResponseReturnValue
from flask_openapi import APIBlueprint, Info, OpenAPI
from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from dawr_server.errors import handle_validation_error
from dawr_server.schemas import ErrorBody

BEARER_SCHEME_NAME = "bearerToken"


class ApiApp(OpenAPI):
    def __init__(self) -> None:
        super().__init__(
            "dawr_server",
            info=Info(title="Dawr API", version="1"),
            security_schemes={BEARER_SCHEME_NAME: {"type": "http", "scheme": "bearer"}},
            validation_error_model=ErrorBody,
            validation_error_callback=handle_validation_error,
            doc_ui=False,
            static_folder=None,
        )
        # The newest version that openapi-typescript supports.
        self.openapi_version = "3.1.0"

    def make_response(self, rv: ResponseReturnValue | BaseModel) -> Response:
        if isinstance(rv, BaseModel):
            return Response(rv.model_dump_json(), mimetype="application/json")
        return super().make_response(rv)


def get_operation_id(*, name: str, path: str, method: str) -> str:
    """Use the view's name in camelCase, so `get_health` is `getHealth` in the app's types."""
    return to_camel(name)


def create_blueprint(name: str, *, security_scheme: str | None = None) -> APIBlueprint:
    return APIBlueprint(
        name,
        __name__,
        abp_tags=[{"name": name}],
        abp_security=[{security_scheme: []}] if security_scheme else None,
        abp_responses={422: ErrorBody, "4XX": ErrorBody, "5XX": ErrorBody},
        operation_id_callback=get_operation_id,
    )
