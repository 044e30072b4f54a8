from typing import Literal

from sqlalchemy import select

from dawr_server.api import create_blueprint
from dawr_server.auth.models import User
from dawr_server.database import db
from dawr_server.schemas import ApiModel

blueprint = create_blueprint("health")


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> HealthResponse:
    """Report that the server can read its database's tables."""
    db.session.execute(select(User.id).limit(1))
    return HealthResponse(status="ok")
