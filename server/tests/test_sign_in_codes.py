import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.database import expire_rows, read_all_rows
from tests.server import EMAIL, OTHER_EMAIL, get_error


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def submit_wrong_codes(server, code, attempt_count):
    for _ in range(attempt_count):
        assert get_error(server.verify_code(create_wrong_code(code))) == (400, "code_wrong")


def test_code_has_six_digits(server):
    assert re.fullmatch(r"[0-9]{6}", server.receive_code())


def test_code_expires_in_ten_minutes(server, database):
    server.request_code()

    [lifetime] = database.execute("SELECT expires_at - now() FROM sign_in_codes").fetchone()

    assert timedelta(minutes=9) < lifetime <= timedelta(minutes=10)


def test_code_request_stores_no_plain_code_or_address(server, database):
    code = server.receive_code()

    rows = read_all_rows(database)

    assert [secret for secret in (f"'{code}'", EMAIL, "127.0.0.1") if secret in rows] == []


def test_expired_code_is_refused(server, database):
    code = server.receive_code()
    expire_rows(database, "sign_in_codes")

    assert get_error(server.verify_code(code)) == (400, "code_expired")


def test_parallel_requests_redeem_a_code_once(server):
    code = server.receive_code()

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(server.verify_code, [code] * 8))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


def test_code_of_another_address_is_refused(server):
    code = server.receive_code(OTHER_EMAIL)

    assert server.verify_code(code, EMAIL).status_code == 400


def test_resend_replaces_the_previous_code(server, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 1)
    first_code = server.receive_code()
    monkeypatch.setattr("secrets.randbelow", lambda _: 2)
    server.request_code()

    assert get_error(server.verify_code(first_code)) == (400, "code_wrong")


def test_fifth_attempt_can_succeed(server):
    code = server.receive_code()
    submit_wrong_codes(server, code, 4)

    assert server.verify_code(code).status_code == 200


def test_sixth_attempt_is_refused_with_the_right_code(server):
    code = server.receive_code()
    submit_wrong_codes(server, code, 5)

    assert get_error(server.verify_code(code)) == (400, "code_expired")


def test_parallel_wrong_codes_get_five_attempts(server):
    wrong_code = create_wrong_code(server.receive_code())

    with ThreadPoolExecutor(12) as executor:
        responses = list(executor.map(server.verify_code, [wrong_code] * 12))

    assert [response.json()["code"] for response in responses].count("code_wrong") == 5


def test_failure_budget_survives_resends(server):
    for _ in range(3):
        submit_wrong_codes(server, server.receive_code(), 5)

    assert get_error(server.verify_code(server.receive_code())) == (429, "rate_limited")


def test_successful_sign_in_spends_no_failure_budget(start_server):
    server = start_server(code_failures_per_email_per_day=1)
    server.sign_in()

    assert server.verify_code(server.receive_code()).status_code == 200


def test_responses_do_not_reveal_whether_an_address_has_an_account(server):
    def collect_responses(email):
        without_code = server.verify_code("000000", email)
        requested = server.request_code(email)
        wrong = server.verify_code(create_wrong_code(server.mailer.code_by_email[email]), email)
        return [(each.status_code, each.text) for each in (without_code, requested, wrong)]

    server.sign_in(EMAIL)

    assert collect_responses(EMAIL) == collect_responses(OTHER_EMAIL)


def test_addresses_compare_without_case(server):
    assert server.sign_in("Ada@EXAMPLE.com").user_id == server.sign_in("ada@example.com").user_id


@pytest.mark.parametrize(
    "email",
    ["", "ada", "ada@", "=?utf-8?q?ada?=@example.com", "ada@example.com\r\nBcc: x@example.com"],
)
def test_invalid_address_is_refused(server, email):
    assert get_error(server.request_code(email)) == (422, "invalid_request")
