from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.device import get_error
from tests.support.sign_in import EMAIL


def test_mailed_code_yields_a_working_token(sign_in, client):
    token = sign_in.verify_code(sign_in.receive_code()).json()["token"]

    assert client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"}).is_success


def test_second_device_signs_in_to_the_same_user_without_waiting(sign_in):
    first = sign_in.verify_code(sign_in.receive_code()).json()
    second = sign_in.verify_code(sign_in.receive_code()).json()

    assert first["user"] == second["user"]


def test_known_and_unknown_addresses_get_the_same_response(sign_in, device):
    known = sign_in.request_code(EMAIL)
    unknown = sign_in.request_code("unknown@example.com")

    assert (known.status_code, known.content) == (202, unknown.content)


@pytest.mark.parametrize("typed", [" Ismail@Example.COM ", "İsmail@example.com"])
def test_address_ignores_case_and_surrounding_spaces(sign_in, typed):
    response = sign_in.verify_code(sign_in.receive_code(typed), "ismail@example.com")

    assert response.json()["user"]["email"] == "ismail@example.com"


def test_pasted_code_may_contain_spaces(sign_in):
    code = sign_in.receive_code()

    assert sign_in.verify_code(f" {code[:3]}\N{NO-BREAK SPACE}{code[3:]}\n").is_success


@pytest.mark.parametrize(
    "email", ["", "player", "a@b", "a@example.com\r\nBcc: b@example.com", "A <a@example.com>"]
)
def test_invalid_address_is_refused_with_its_field(sign_in, email):
    response = sign_in.request_code(email)

    assert (response.status_code, response.json()["field"]) == (422, "email")


def test_incomplete_code_is_refused_with_its_field(sign_in):
    response = sign_in.verify_code("12345")

    assert (response.status_code, response.json()["field"]) == (422, "code")


def test_incorrect_code_is_400(sign_in):
    [response] = sign_in.submit_incorrect_codes(sign_in.receive_code(), 1)

    assert get_error(response) == (400, "code_incorrect")


def test_no_code_matches_before_the_worker_generates_one(sign_in):
    sign_in.request_code()

    assert get_error(sign_in.verify_code("000000")) == (400, "code_incorrect")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(540, 200), (600, 400)])
def test_code_expires_after_ten_minutes(sign_in, age_seconds, expected_status):
    code = sign_in.receive_code()
    sign_in.advance_time(age_seconds)

    assert sign_in.verify_code(code).status_code == expected_status


def test_code_works_once(sign_in):
    code = sign_in.receive_code()
    sign_in.verify_code(code)

    assert get_error(sign_in.verify_code(code)) == (400, "code_expired")


def test_code_is_bound_to_its_address(sign_in):
    code = sign_in.receive_code()

    assert sign_in.verify_code(code, "other@example.com").status_code == 400


def test_resend_invalidates_the_previous_code(sign_in):
    code = sign_in.receive_code()
    sign_in.advance_time(60)
    sign_in.request_code()

    assert sign_in.verify_code(code).status_code == 400


def test_concurrent_verifications_yield_one_token(sign_in, database):
    code = sign_in.receive_code()

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(sign_in.verify_code, [code] * 8))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7
    assert database.execute("SELECT count(*) FROM tokens").fetchone() == (1,)
