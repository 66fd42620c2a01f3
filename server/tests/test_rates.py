from datetime import UTC, datetime, timedelta

import httpx
import pytest

from app.rates.frankfurter import FrankfurterProvider
from app.rates.refresh import refresh_rates
from tests.database import run_job
from tests.server import get_error, wait_until


def create_row(quote, rate, date="2025-01-15"):
    return {"date": date, "base": "USD", "quote": quote, "rate": rate}


LATEST_ROWS = [create_row("EUR", 0.92), create_row("GBP", 0.79), create_row("USD", 1.0)]
LATEST_TABLE = {"base": "USD", "date": "2025-01-15", "rates": {"EUR": 0.92, "GBP": 0.79}}
MONTHLY_ROWS = [
    create_row("EUR", 0.9, "2015-12-01"),
    create_row("EUR", 0.8, "2016-01-01"),
    create_row("GBP", 0.6, "2016-01-01"),
    create_row("EUR", 0.5, "2016-02-01"),
]


def create_provider(latest_rows=LATEST_ROWS, monthly_rows=MONTHLY_ROWS, intercept=lambda _: None):
    """Returns the real provider over a mock Frankfurter API, which intercept can override."""

    def handle_request(request):
        assert request.url.path == "/v2/rates"
        is_monthly = request.url.params.get("group") == "month"
        rows = monthly_rows if is_monthly else latest_rows
        return intercept(request) or httpx.Response(200, json=rows)

    return FrankfurterProvider("https://rates.invalid/v2", httpx.MockTransport(handle_request))


def raise_timeout(request):
    raise httpx.ReadTimeout("timed out", request=request)


@pytest.fixture
def run_refresh(database_url):
    return lambda **options: run_job(database_url, refresh_rates, create_provider(**options))


@pytest.mark.parametrize("path", ["/rates", "/rates/history"])
def test_rates_are_unavailable_before_the_first_table(server, path):
    assert get_error(server.client.get(path)) == (503, "rates_unavailable")


def test_server_fetches_rates_at_startup(start_server):
    server = start_server(rate_provider=create_provider(monthly_rows=[]))

    wait_until(lambda: server.client.get("/rates").status_code == 200)

    assert server.client.get("/rates?base=USD").json() == LATEST_TABLE


def test_other_base_gets_cross_rates(server, run_refresh):
    run_refresh(latest_rows=[create_row("EUR", 0.8), create_row("GBP", 0.6)])

    assert server.client.get("/rates?base=EUR").json()["rates"] == {"USD": 1.25, "GBP": 0.75}


@pytest.mark.parametrize("path", ["/rates", "/rates/history"])
def test_base_without_a_rate_is_refused(server, run_refresh, path):
    run_refresh()

    assert get_error(server.client.get(path, params={"base": "JPY"})) == (422, "unknown_currency")


def test_only_positive_rates_of_iso_currencies_are_kept(server, run_refresh):
    run_refresh(latest_rows=[*LATEST_ROWS, create_row("GGP", 0.79), create_row("JPY", 0)])

    assert server.client.get("/rates").json() == LATEST_TABLE


def test_table_takes_the_date_of_its_newest_row(server, run_refresh):
    run_refresh(latest_rows=[*LATEST_ROWS, create_row("JPY", 150, "2025-01-03")])

    assert server.client.get("/rates").json()["date"] == "2025-01-15"


def test_table_is_never_dated_in_the_future(server, run_refresh):
    tomorrow = datetime.now(UTC).date() + timedelta(days=1)

    run_refresh(latest_rows=[create_row("EUR", 0.92, str(tomorrow))])

    assert server.client.get("/rates").json()["date"] <= str(datetime.now(UTC).date())


@pytest.mark.parametrize(
    "intercept",
    [
        lambda _: httpx.Response(200, json=[]),
        lambda _: httpx.Response(200, json=[create_row("USD", 1.0, "2025-01-16")]),
        lambda _: httpx.Response(200, json=[create_row("EUR", 0.5, "2025-01-14")]),
        lambda _: httpx.Response(200, json={"message": "changed shape"}),
        lambda _: httpx.Response(200, text="<html>"),
        lambda _: httpx.Response(503, headers={"Retry-After": "30"}),
        raise_timeout,
    ],
    ids=["empty", "base only", "older", "other shape", "HTML", "busy", "timeout"],
)
def test_unusable_answer_keeps_the_last_good_table(server, run_refresh, intercept):
    run_refresh()

    run_refresh(intercept=intercept)

    assert server.client.get("/rates").json() == LATEST_TABLE


def test_history_has_one_table_a_month_since_from_year(server, run_refresh):
    run_refresh()

    assert server.client.get("/rates/history?base=USD&fromYear=2016").json() == {
        "base": "USD",
        "tables": [
            {"date": "2016-01-01", "rates": {"EUR": 0.8, "GBP": 0.6}},
            {"date": "2016-02-01", "rates": {"EUR": 0.5}},
        ],
    }


def test_history_omits_months_without_a_rate_for_base(server, run_refresh):
    run_refresh()

    tables = server.client.get("/rates/history?base=GBP").json()["tables"]

    assert [table["date"] for table in tables] == ["2016-01-01"]


def test_history_omits_the_incomplete_current_month(server, run_refresh):
    run_refresh(monthly_rows=[create_row("EUR", 0.9, f"{datetime.now(UTC):%Y-%m}-01")])

    assert server.client.get("/rates/history").json()["tables"] == []


def test_interrupted_history_resumes_after_the_last_stored_month(run_refresh):
    start_dates = []

    def refuse_year_2016(request):
        return httpx.Response(503) if request.url.params.get("from") == "2016-01-01" else None

    run_refresh(intercept=refuse_year_2016)
    run_refresh(intercept=lambda request: start_dates.extend(request.url.params.get_list("from")))

    assert start_dates[0] == "2016-01-01"
