from dawr_server.settings import Settings

RELAXED_RATE_LIMITS = {
    name: "1000000 per minute" for name in Settings.model_fields if "rate_limit" in name
}
