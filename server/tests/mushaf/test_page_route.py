import pytest


def test_a_page_lists_its_verses_without_sign_in(client):
    body = client.get("/pages/2").json

    assert body["page"] == 2
    assert [verse["verseKey"] for verse in body["verses"]] == ["2:1", "2:2", "2:3", "2:4", "2:5"]


def test_a_matching_etag_gives_304(client):
    etag = client.get("/pages/50").headers["ETag"]

    response = client.get("/pages/50", headers={"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


def test_the_etag_of_other_content_gives_the_page(client):
    etag = client.get("/pages/51").headers["ETag"]

    assert client.get("/pages/50", headers={"If-None-Match": etag}).json["page"] == 50


@pytest.mark.parametrize(
    ("page_number", "limit"),
    [(0, "greater than or equal to 1"), (605, "less than or equal to 604")],
)
def test_a_page_outside_the_mushaf_names_the_limit(client, page_number, limit):
    response = client.get(f"/pages/{page_number}")

    assert response.status_code == 422
    assert response.json["message"] == f"page: Input should be {limit}"
