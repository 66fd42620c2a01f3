import jwt
import pytest

from app.jobs import delete_expired_rows
from dev.factories import create_record
from tests.database import count_rows, expire_rows, run_job
from tests.server import OTHER_EMAIL, SECRET_KEY, get_error

KEY = jwt.Key.load(SECRET_KEY, algorithm="HS256")
OTHER_KEY = jwt.Key.load(SECRET_KEY.upper(), algorithm="HS256")


def read_claims(token):
    return jwt.decode(token, KEY, algorithms=["HS256"])


def test_token_subject_is_the_user_id(phone):
    assert read_claims(phone.token)["sub"] == phone.user_id


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/sync"), ("PUT", "/sync"), ("DELETE", "/auth/session"), ("DELETE", "/users/me")],
)
def test_route_requires_a_token(server, method, path):
    assert get_error(server.client.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize(
    "create_token",
    [
        lambda claims: "malformed",
        lambda claims: jwt.encode(claims, OTHER_KEY),
        lambda claims: jwt.encode(claims, None, "none"),
        lambda claims: jwt.encode({**claims, "exp": 1}, KEY),
        lambda claims: jwt.encode({"jti": claims["jti"]}, KEY),
    ],
    ids=["malformed", "other key", "unsigned", "expired", "no expiry"],
)
def test_invalid_token_is_refused(phone, create_token):
    phone.token = create_token(read_claims(phone.token))

    assert get_error(phone.send_pull()) == (401, "unauthorized")


def test_expired_session_is_refused(phone, database):
    expire_rows(database, "sessions")

    assert phone.send_pull().status_code == 401


def test_sign_out_ends_only_its_own_session(server, phone):
    second_phone = server.sign_in()

    phone.send_request("DELETE", "/auth/session")

    assert (phone.send_pull().status_code, second_phone.send_pull().status_code) == (401, 200)


def test_account_deletion_removes_every_row_of_the_user(server, phone, database):
    phone.send_push(create_record())
    server.sign_in()
    server.request_code()

    phone.send_request("DELETE", "/users/me")

    assert count_rows(database) == {"rate_limit_counters": 1}
    assert database.execute("SELECT limit_name FROM rate_limit_counters").fetchall() == [
        ("codes_per_ip",)
    ]


def test_account_deletion_keeps_other_users_records(server, phone):
    other_phone, record = server.sign_in(OTHER_EMAIL), create_record()
    other_phone.send_push(record)

    phone.send_request("DELETE", "/users/me")

    assert other_phone.pull_records() == [record]


@pytest.mark.parametrize("table_name", ["sign_in_codes", "sessions", "rate_limit_counters"])
def test_cleanup_job_deletes_only_expired_rows(server, phone, database, database_url, table_name):
    server.request_code()
    expected_counts = count_rows(database)
    del expected_counts[table_name]
    expire_rows(database, table_name)

    run_job(database_url, delete_expired_rows)

    assert count_rows(database) == expected_counts
