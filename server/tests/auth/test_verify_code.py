from collections import Counter
from datetime import timedelta

import pytest

from tests.support.concurrency import map_concurrently
from tests.support.responses import get_error
from tests.support.sign_in import DEFAULT_EMAIL, request_code, verify_code


@pytest.fixture
def code(client, mailer):
    return request_code(client, mailer)


@pytest.fixture
def incorrect_code(code):
    return "000000" if code != "000000" else "111111"


def test_correct_code_creates_the_account(client, clock, code):
    user = verify_code(client, code).json["user"]

    assert (user["email"], user["createdAt"]) == (DEFAULT_EMAIL, clock.epoch_ms)


def test_address_in_another_case_is_the_same_account(client, signed_in_client, code):
    response = verify_code(client, code, f" {DEFAULT_EMAIL.upper()} ")

    assert response.json["user"]["id"] == signed_in_client.user_id


@pytest.mark.parametrize("digits", ["0123456789", "٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"])
@pytest.mark.parametrize("separator", [" ", "-", "\u200f"])
def test_code_is_accepted_as_people_type_it(client, code, digits, separator):
    typed_code = f"{code[:3]}{separator}{code[3:]}".translate(str.maketrans("0123456789", digits))

    assert verify_code(client, typed_code).status_code == 200


@pytest.mark.parametrize("malformed_code", ["", "12345", "1234567", "12345a", 123456])
def test_malformed_code_is_a_validation_error(client, malformed_code):
    assert get_error(verify_code(client, malformed_code)) == (422, "invalid_request")


def test_incorrect_code_is_refused(client, incorrect_code):
    assert get_error(verify_code(client, incorrect_code)) == (400, "code_incorrect")


def test_code_is_valid_just_before_ten_minutes(client, clock, code):
    clock.advance_time(timedelta(minutes=9, seconds=59))

    assert verify_code(client, code).status_code == 200


def test_code_expires_after_ten_minutes(client, clock, code):
    clock.advance_time(timedelta(minutes=10))

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_code_does_not_work_for_another_address(client, code):
    assert get_error(verify_code(client, code, "other@example.com")) == (400, "code_expired")


def test_code_works_once_under_concurrent_use(app, code):
    responses = map_concurrently(lambda _: verify_code(app.test_client(), code), range(5))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


def test_fifth_attempt_can_succeed(client, code, incorrect_code):
    for _ in range(4):
        verify_code(client, incorrect_code)

    assert verify_code(client, code).status_code == 200


def test_sixth_attempt_is_refused_even_if_correct(client, code, incorrect_code):
    for _ in range(5):
        verify_code(client, incorrect_code)

    assert get_error(verify_code(client, code)) == (429, "too_many_attempts")


def test_concurrent_attempts_are_all_counted(app, incorrect_code):
    responses = map_concurrently(
        lambda _: verify_code(app.test_client(), incorrect_code), range(20)
    )

    error_counts = Counter(response.json["code"] for response in responses)
    assert error_counts == {"code_incorrect": 5, "too_many_attempts": 15}


def test_new_code_has_its_own_attempts(client, mailer, incorrect_code):
    for _ in range(5):
        verify_code(client, incorrect_code)

    assert verify_code(client, request_code(client, mailer)).status_code == 200


@pytest.mark.settings(verify_rate_limit_per_ip="1 per hour")
def test_attempts_are_rate_limited_per_ip(client):
    verify_code(client, "000000", "first@example.com")

    response = verify_code(client, "000000", "second@example.com")

    assert get_error(response) == (429, "too_many_requests")
