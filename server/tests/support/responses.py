import json


def get_error(response):
    """Return the status and error code of a response from Flask's test client or httpx."""
    return response.status_code, json.loads(response.text)["code"]
