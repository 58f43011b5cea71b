from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.device import get_error


def test_resend_within_a_minute_reports_the_remaining_seconds(sign_in):
    sign_in.request_code()
    sign_in.advance_time(20)

    response = sign_in.request_code()

    assert get_error(response) == (429, "resend_too_soon")
    assert 0 < response.json()["retryAfterSeconds"] <= 40
    assert response.headers["Retry-After"] == str(response.json()["retryAfterSeconds"])


def test_concurrent_requests_create_one_code(sign_in):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: sign_in.request_code(), range(6)))

    assert sorted(response.status_code for response in responses) == [202] + [429] * 5


def request_hourly_limit(sign_in, settings):
    for index in range(settings.hourly_codes_per_address):
        sign_in.request_code(client_ip=f"192.0.2.{index}").raise_for_status()
        sign_in.advance_time(60)


def test_address_has_an_hourly_limit_across_ips(sign_in, settings):
    request_hourly_limit(sign_in, settings)

    assert get_error(sign_in.request_code(client_ip="198.51.100.1")) == (429, "rate_limited")


def test_hourly_limit_ends_after_the_reported_seconds(sign_in, settings):
    request_hourly_limit(sign_in, settings)
    sign_in.advance_time(sign_in.request_code().json()["retryAfterSeconds"])

    assert sign_in.request_code().status_code == 202


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 202),
        ("2001:db8::1", "2001:db8::ffff", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
    ],
)
def test_client_network_has_an_hourly_limit_across_addresses(
    sign_in, settings, monkeypatch, first_ip, second_ip, expected_status
):
    monkeypatch.setattr(settings, "hourly_codes_per_ip", 1)
    sign_in.request_code("a@example.com", client_ip=first_ip)

    assert sign_in.request_code("b@example.com", client_ip=second_ip).status_code == expected_status


def test_fifth_attempt_may_be_correct(sign_in):
    code = sign_in.receive_code()
    sign_in.submit_incorrect_codes(code, 4)

    assert sign_in.verify_code(code).is_success


def test_five_failures_invalidate_the_code(sign_in):
    code = sign_in.receive_code()
    sign_in.submit_incorrect_codes(code, 5)

    assert get_error(sign_in.verify_code(code)) == (400, "code_attempts_exhausted")


def test_concurrent_guesses_cannot_exceed_five_attempts(sign_in, database):
    code = sign_in.receive_code()

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(sign_in.submit_incorrect_codes, [code] * 8, [1] * 8))

    assert database.execute("SELECT failure_count FROM sign_in_codes").fetchall() == [(5,)]


def test_resend_does_not_reset_the_failure_count_of_the_address(sign_in):
    for attempt_count in (4, 4, 2):
        sign_in.advance_time(60)
        code = sign_in.receive_code()
        sign_in.submit_incorrect_codes(code, attempt_count)

    assert get_error(sign_in.verify_code(code)) == (429, "rate_limited")
