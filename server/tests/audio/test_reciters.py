import pytest


def list_reciters(client):
    return client.get("/reciters").json["reciters"]


def remove_reciter(app, name, answer="y"):
    return app.test_cli_runner().invoke(args=["audio", "remove", "--name", name], input=answer)


def test_a_new_server_has_no_reciters(client):
    assert list_reciters(client) == []


def test_reciters_are_listed_in_import_order(client, run_import):
    run_import(name="Zayd")
    run_import(name="Amr")

    assert list_reciters(client) == [{"id": 1, "name": "Zayd"}, {"id": 2, "name": "Amr"}]


@pytest.mark.parametrize("name", ['Sa\'d "Murattal"', "Hafs / 64 kbps", "قارئ تجريبي"])
def test_a_name_keeps_its_punctuation_and_script(client, run_import, name):
    run_import(name=name)

    assert list_reciters(client) == [{"id": 1, "name": name}]


def test_letter_case_and_spacing_do_not_make_a_second_reciter(client, run_import):
    run_import(name="Test Reciter")
    run_import(name=" test  RECITER ")

    assert list_reciters(client) == [{"id": 1, "name": "Test Reciter"}]


@pytest.mark.parametrize("name", ["  ", "x" * 81])
def test_a_blank_or_overlong_name_is_refused(run_import, name):
    assert "must have 1 to 80 characters" in run_import(name=name).stderr


def test_a_removed_reciter_is_no_longer_served(app, client, run_import):
    run_import(name="Zayd")

    remove_reciter(app, "Zayd")

    assert list_reciters(client) == []
    assert client.get("/audio/1/48").json["code"] == "reciter_not_found"


def test_a_removed_reciters_id_is_not_reused(app, client, run_import):
    run_import(name="Zayd")
    remove_reciter(app, "Zayd")

    run_import(name="Amr")

    assert list_reciters(client) == [{"id": 2, "name": "Amr"}]


def test_a_declined_removal_keeps_the_reciter(app, client, run_import):
    run_import(name="Zayd")

    remove_reciter(app, "Zayd", answer="n")

    assert list_reciters(client) == [{"id": 1, "name": "Zayd"}]


def test_removing_an_unknown_reciter_names_it(app):
    assert "No reciter is named 'Zayd'." in remove_reciter(app, "Zayd").stderr
