DEFAULT_EMAIL = "amina@example.com"


def request_code(client, mailer, email=DEFAULT_EMAIL):
    assert client.post("/auth/code", json={"email": email}).status_code == 204
    return mailer.get_last_code(email)


def verify_code(client, code, email=DEFAULT_EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def create_signed_in_client(app, mailer, email=DEFAULT_EMAIL):
    """Return a signed-in test client that has `token`, `revocation_token` and `user_id`."""
    client = app.test_client()
    session = verify_code(client, request_code(client, mailer, email), email).json
    client.token = session["token"]
    client.revocation_token = session["revocationToken"]
    client.user_id = session["user"]["id"]
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    return client
