import flask_migrate


def test_health_reports_ok(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_fails_until_the_tables_are_created(app, client):
    with app.app_context():
        flask_migrate.downgrade(revision="base")

    assert client.get("/health").status_code >= 500
