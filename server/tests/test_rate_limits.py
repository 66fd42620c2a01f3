import pytest

from app.rate_limits.service import normalize_ip_address
from tests.database import expire_rows
from tests.server import EMAIL, OTHER_EMAIL, get_error


def test_thirty_first_code_for_an_ip_address_is_refused(server):
    responses = [server.request_code(f"user{index}@example.com") for index in range(31)]

    assert [response.status_code for response in responses] == [204] * 30 + [429]


def test_code_limit_of_an_email_address_applies_across_ip_addresses(start_server):
    server = start_server(codes_per_email_per_hour=1)
    server.request_code(headers={"X-Forwarded-For": "192.0.2.1"})

    response = server.request_code(headers={"X-Forwarded-For": "192.0.2.2"})

    assert get_error(response) == (429, "rate_limited")


def test_refusal_gives_the_seconds_until_the_window_ends(start_server):
    server = start_server(codes_per_email_per_hour=1)
    server.request_code()

    assert 3500 < int(server.request_code().headers["Retry-After"]) <= 3600


def test_limit_resets_after_its_window(start_server, database):
    server = start_server(codes_per_email_per_hour=1)
    server.request_code()
    expire_rows(database, "rate_limit_counters")

    assert server.request_code().status_code == 204


@pytest.mark.parametrize(
    ("trusted_proxy", "expected_status"), [("127.0.0.1", 204), ("192.0.2.200", 429)]
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    start_server, trusted_proxy, expected_status
):
    server = start_server(
        codes_per_ip_per_hour=1, uvicorn_options={"forwarded_allow_ips": trusted_proxy}
    )
    server.request_code(EMAIL, headers={"X-Forwarded-For": "192.0.2.1"})

    response = server.request_code(OTHER_EMAIL, headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("", ""),
    ],
)
def test_ip_address_maps_to_its_subscriber(host, expected):
    assert normalize_ip_address(host) == expected
