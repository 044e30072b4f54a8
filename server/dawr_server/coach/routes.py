from dawr_server.auth.guard import create_authenticated_blueprint, get_current_user_id
from dawr_server.coach.schemas import CoachReply, CoachRequest
from dawr_server.coach.service import answer_question
from dawr_server.rate_limits import limiter
from dawr_server.settings import get_settings

blueprint = create_authenticated_blueprint("coach")


@blueprint.post("/coach", responses={200: CoachReply})
@limiter.limit(lambda: get_settings().coach_rate_limit_per_user, key_func=get_current_user_id)
def ask_coach(body: CoachRequest) -> CoachReply:
    """Answer the last message from the summary. Nothing is stored."""
    return answer_question(body)
