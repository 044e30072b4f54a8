from flask import request

from dawr_server.auth.guard import (
    create_authenticated_blueprint,
    get_current_identity,
    get_current_user_id,
)
from dawr_server.rate_limits import limiter
from dawr_server.settings import MEBIBYTE, get_settings
from dawr_server.sync.schemas import SyncRequest, SyncResponse
from dawr_server.sync.service import exchange_changes

# Holds 500 coach questions and their replies, each of the maximum length.
MAX_BODY_BYTES = 16 * MEBIBYTE

blueprint = create_authenticated_blueprint("sync")


@blueprint.before_request
@limiter.limit(lambda: get_settings().sync_rate_limit_per_user, key_func=get_current_user_id)
def apply_limits() -> None:
    """Runs before the body is parsed, unlike a decorator of the view."""
    request.max_content_length = MAX_BODY_BYTES


@blueprint.post("/sync", responses={200: SyncResponse})
def sync_changes(body: SyncRequest) -> SyncResponse:
    """Push and pull changed rows. The later updatedAt wins, and the stored row wins a tie."""
    return exchange_changes(get_current_identity(), body)
