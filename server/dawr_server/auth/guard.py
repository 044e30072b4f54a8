"""Bearer authentication for whole blueprints."""

from typing import cast

from flask import Response, current_app, g, request
from flask_openapi import APIBlueprint

from dawr_server.api import BEARER_SCHEME_NAME, create_blueprint
from dawr_server.auth.sessions import Identity, authenticate_token
from dawr_server.database import db


def get_bearer_token() -> str | None:
    authorization = request.authorization
    return authorization.token if authorization and authorization.type == "bearer" else None


def authenticate_request() -> Response | None:
    if request.method == "OPTIONS":
        # A preflight has no token. Answering here skips the hooks that need an identity.
        return current_app.make_default_options_response()
    g.identity = authenticate_token(get_bearer_token())
    # An upload or a model call takes seconds, and must not hold a pooled connection meanwhile.
    db.session.close()
    return None


def create_authenticated_blueprint(name: str) -> APIBlueprint:
    """Create a blueprint that checks the token before it reads a request's body."""
    blueprint = create_blueprint(name, security_scheme=BEARER_SCHEME_NAME)
    blueprint.before_request(authenticate_request)
    return blueprint


def get_current_identity() -> Identity:
    return cast(Identity, g.identity)


def get_current_user_id() -> str:
    return get_current_identity().user_id
