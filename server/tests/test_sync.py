from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.factories import ACCOUNT_ID, DATA_BY_RECORD_TYPE, create_record
from tests.server import OTHER_EMAIL, get_error


def create_version(hour, **options):
    updated_at = f"2027-01-13T{hour:02}:00:00.000Z"
    return create_record(record_id=ACCOUNT_ID, updated_at=updated_at, **options)


def create_records(count):
    return [create_record() for _ in range(count)]


@pytest.mark.parametrize("record_type", DATA_BY_RECORD_TYPE)
def test_pulled_record_equals_the_pushed_one(phone, record_type):
    record = create_record(record_type)

    phone.send_push(record)

    assert phone.pull_records() == [record]


def test_newer_version_replaces_the_stored_one(phone):
    phone.send_push(create_version(9))

    phone.send_push(create_version(10, note="Dinner"))

    assert phone.pull_records() == [create_version(10, note="Dinner")]


@pytest.mark.parametrize("hour", [8, 9], ids=["older", "equal"])
def test_version_that_is_not_newer_is_acknowledged_and_ignored(phone, hour):
    phone.send_push(create_version(9))

    response = phone.send_push(create_version(hour, note="Dinner"))

    assert response.json() == {"storedCount": 0}
    assert phone.pull_records() == [create_version(9)]


def test_newest_duplicate_in_a_batch_wins(phone):
    phone.send_push(create_version(9), create_version(11), create_version(10))

    assert phone.pull_records() == [create_version(11)]


def test_deletion_reaches_a_phone_that_already_has_the_record(phone):
    tombstone = create_version(10, deleted_at="2027-01-13T10:00:00.000Z")
    phone.send_push(create_version(9))
    since = phone.send_pull().json()["nextSince"]

    phone.send_push(tombstone)

    assert phone.pull_records(since=since) == [tombstone]


def test_edit_uploaded_late_reaches_a_phone_that_synced_in_between(server):
    offline_phone, online_phone = server.sign_in(), server.sign_in()
    offline_edit = create_record(updated_at="2020-01-01T09:00:00.000Z")
    online_phone.send_push(create_record(updated_at="2020-01-01T10:00:00.000Z"))
    since = online_phone.send_pull().json()["nextSince"]

    offline_phone.send_push(offline_edit)

    assert online_phone.pull_records(since=since) == [offline_edit]


def test_record_stored_after_the_server_clock_moves_back_is_pulled(phone, database):
    database.execute("UPDATE users SET last_synced_at = now() + interval '1 hour'")
    phone.send_push(*create_records(3))
    since, record = phone.send_pull().json()["nextSince"], create_record()

    phone.send_push(record)

    assert phone.pull_records(since=since) == [record]


def test_users_with_the_same_record_id_keep_separate_records(server, phone):
    other_phone = server.sign_in(OTHER_EMAIL)
    phone.send_push(create_version(9))

    other_phone.send_push(create_version(10))

    assert phone.pull_records() == [create_version(9)]
    assert other_phone.pull_records() == [create_version(10)]


def test_record_types_with_the_same_id_keep_separate_records(phone):
    records = [create_record(name, record_id=ACCOUNT_ID) for name in ("account", "valuation")]

    phone.send_push(*records)

    assert phone.pull_records() == records


def test_pages_cover_every_record_once(phone):
    records = create_records(1200)
    phone.send_push(*records[:600])
    phone.send_push(*records[600:])

    first_page = phone.send_pull().json()
    last_page = phone.send_pull(since=first_page["nextSince"]).json()

    assert (first_page["hasMore"], first_page["remainingCount"]) == (True, 200)
    assert (last_page["hasMore"], last_page["remainingCount"]) == (False, 0)
    assert first_page["records"] + last_page["records"] == records


def test_count_limit_caps_the_remaining_count(phone):
    phone.send_push(*create_records(5))

    page = phone.send_pull(limit=1, countLimit=2).json()

    assert (page["hasMore"], page["remainingCount"]) == (True, 2)


def test_empty_page_keeps_the_cursor(phone):
    since = "2027-01-13T09:00:00.000123Z"

    page = phone.send_pull(since=since).json()

    assert page == {"records": [], "nextSince": since, "hasMore": False, "remainingCount": 0}


@pytest.mark.parametrize("since", ["yesterday", "2027-01-13T09:00:00", "0001-01-01T00:00:00+14:00"])
def test_invalid_cursor_is_refused(phone, since):
    assert get_error(phone.send_pull(since=since)) == (422, "invalid_request")


def test_empty_batch_is_accepted(phone):
    assert phone.send_push().json() == {"storedCount": 0}


def test_pulls_during_concurrent_pushes_skip_no_record(phone):
    batches = [create_records(20) for _ in range(30)]
    pulled_ids, parameters, is_complete = [], {}, False

    with ThreadPoolExecutor(6) as executor:
        pushes = [executor.submit(phone.send_push, *batch) for batch in batches]
        while not is_complete:
            is_complete = all(push.done() for push in pushes)
            page = phone.send_pull(**parameters).json()
            pulled_ids += [record["id"] for record in page["records"]]
            parameters["since"] = page["nextSince"]

    assert sorted(pulled_ids) == sorted(record["id"] for batch in batches for record in batch)


def test_batch_over_the_size_limit_is_refused(phone):
    assert get_error(phone.send_push(*create_records(1001))) == (413, "batch_too_large")


def test_batch_past_the_account_limit_stores_nothing(start_server):
    phone = start_server(max_records_per_user=2).sign_in()
    phone.send_push(create_version(9))

    response = phone.send_push(*create_records(2))

    assert get_error(response) == (413, "record_limit_reached")
    assert phone.pull_records() == [create_version(9)]


def test_account_at_its_limit_can_still_edit(start_server):
    phone = start_server(max_records_per_user=1).sign_in()
    phone.send_push(create_version(9))

    assert phone.send_push(create_version(10)).json() == {"storedCount": 1}
