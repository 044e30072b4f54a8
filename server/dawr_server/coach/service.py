import logging

from dawr_server.coach.model import CoachModelError
from dawr_server.coach.prompt import build_chat_messages
from dawr_server.coach.schemas import MAX_REPLY_LENGTH, CoachReply, CoachRequest
from dawr_server.errors import ApiError
from dawr_server.services import get_services
from dawr_server.settings import get_settings

logger = logging.getLogger(__name__)


def answer_question(request: CoachRequest) -> CoachReply:
    model = get_services().coach_model
    if model is None:
        raise ApiError(503, "coach_not_configured", "COACH_MODEL_URL is not set on this server.")
    messages = build_chat_messages(request, get_settings().coach_context_tokens)
    try:
        reply = model.generate_reply(messages)
    except CoachModelError as error:
        logger.error("The coach's model failed: %s", error)
        raise ApiError(502, "coach_model_failed", f"The coach's model failed: {error}.") from error
    return CoachReply(text=reply[:MAX_REPLY_LENGTH])
