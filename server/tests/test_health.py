def test_health_reports_ok(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})
