import logging

import pytest

from dev.factories import ACCOUNT_ID, create_record
from tests.server import EMAIL, get_error

MEBIBYTE = 1024 * 1024


def test_unknown_route_has_the_error_shape(server):
    assert get_error(server.client.get("/missing")) == (404, "not_found")


def test_unsupported_method_has_the_error_shape(server):
    assert get_error(server.client.post("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b'{"records": 1}', b"[" * 100_000, b"9" * 10_000],
    ids=["empty", "truncated", "array", "not UTF-8", "wrong type", "deep", "long integer"],
)
def test_malformed_body_is_refused(phone, body):
    assert get_error(phone.send_request("PUT", "/sync", content=body)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "encode_body", [bytes, lambda body: iter([body])], ids=["sized", "chunked"]
)
@pytest.mark.parametrize(
    ("method", "path", "max_byte_count"),
    [("PUT", "/sync", 5 * MEBIBYTE), ("POST", "/auth/code", 16 * 1024)],
)
def test_body_over_the_limit_is_refused(phone, method, path, max_byte_count, encode_body):
    response = phone.send_request(method, path, content=encode_body(b" " * (max_byte_count + 1)))

    assert get_error(response) == (413, "body_too_large")


def test_logs_hold_no_credentials_or_record_content(server, database, caplog):
    caplog.set_level(logging.INFO)
    phone = server.sign_in()
    phone.send_push(create_record(note="private"))
    phone.send_push(create_record(note="private", amount=0))
    # PostgreSQL's message for a violated constraint quotes the whole row.
    database.execute("ALTER TABLE records ADD CONSTRAINT failure CHECK (false) NOT VALID")
    failed_response = phone.send_push(create_record(note="private"))
    database.execute("ALTER TABLE records DROP CONSTRAINT failure")

    secrets = [EMAIL, server.mailer.code_by_email[EMAIL], phone.token, "private", ACCOUNT_ID]
    assert get_error(failed_response) == (500, "internal_error")
    assert "CheckViolation" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []
