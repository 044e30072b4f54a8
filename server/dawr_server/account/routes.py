from flask import Response

from dawr_server.account import service
from dawr_server.auth.guard import create_authenticated_blueprint, get_current_identity

blueprint = create_authenticated_blueprint("account")


@blueprint.delete("/account", responses={204: None})
def delete_account() -> Response:
    """Delete the account's rows and recordings, and revoke all of its tokens."""
    service.delete_account(get_current_identity())
    return Response(status=204)
