import pytest

from tests.server import get_error

SCREEN_EVENT = {"kind": "screen", "name": "log"}
CRASH_EVENT = {"kind": "crash", "name": "TypeError"}


def report_events(server, *events):
    return server.client.post("/events", json={"events": events})


def test_events_add_up_to_daily_counts(server, database):
    report_events(server, SCREEN_EVENT, CRASH_EVENT, SCREEN_EVENT)
    report_events(server, SCREEN_EVENT)

    rows = database.execute("SELECT kind, name, sum(count) FROM event_counts GROUP BY 1, 2")

    assert sorted(rows) == [("crash", "TypeError", 1), ("screen", "log", 3)]


@pytest.mark.parametrize(
    "event",
    [
        {"kind": "screen", "name": "Lunch 15"},
        {"kind": "feature", "name": "log"},
        {**CRASH_EVENT, "message": "Lunch 15"},
    ],
    ids=["free text", "name of another kind", "extra field"],
)
def test_event_outside_the_fixed_list_is_refused(server, event):
    assert get_error(report_events(server, event)) == (422, "invalid_request")


def test_batch_over_the_size_limit_is_refused(server):
    assert get_error(report_events(server, *[SCREEN_EVENT] * 101)) == (422, "invalid_request")


def test_batches_are_rate_limited(start_server):
    server = start_server(event_batches_per_ip_per_hour=1)
    report_events(server, SCREEN_EVENT)

    assert get_error(report_events(server, SCREEN_EVENT)) == (429, "rate_limited")
