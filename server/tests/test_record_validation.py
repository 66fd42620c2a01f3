import pytest

from dev.factories import ACCOUNT_ID, create_record
from tests.server import get_error


def get_invalid_indexes(response):
    assert get_error(response) == (422, "invalid_records")
    return [invalid_record["index"] for invalid_record in response.json()["invalidRecords"]]


@pytest.mark.parametrize(
    ("record_type", "field_name", "accepted_value", "refused_value"),
    [
        ("account", "name", "😀" * 40, "😀" * 41),
        ("account", "name", " ", ""),
        ("account", "currency", "KWD", "usd"),
        ("account", "openingBalance", -999_999_999_990_000, -999_999_999_990_001),
        ("category", "name", "x" * 30, "x" * 31),
        ("category", "icon", "x" * 60, "x" * 61),
        ("category", "keywords", ["x" * 40], ["x" * 41]),
        ("category", "keywords", ["x"] * 100, ["x"] * 101),
        ("transaction", "amount", 1, 0),
        ("transaction", "amount", 999_999_999_990, 999_999_999_991),
        ("transaction", "note", "😀" * 200, "😀" * 201),
        ("transaction", "rawPhrase", "x" * 2000, "x" * 2001),
        ("transaction", "date", "1900-01-01", "1899-12-31"),
        ("transaction", "date", "2199-12-31", "2200-01-01"),
        ("transaction", "date", "2028-02-29", "2027-02-29"),
        ("transaction", "accountId", ACCOUNT_ID, ACCOUNT_ID.upper()),
        ("transaction", "isOneOff", True, 1),
        ("valuation", "value", 999_999_999_990_000, 999_999_999_990_001),
        ("fiPlan", "annualSpendingOverride", 0, -1),
        ("fiPlan", "annualLoanPaymentOverride", 0, -1),
        ("fiPlan", "realReturnBasisPoints", -500, -501),
        ("fiPlan", "withdrawalBasisPoints", 50, 49),
        ("fiPlan", "stockPercent", 100, 101),
        ("fiPlan", "retirementYearCount", 80, 81),
        ("fiPlan", "retirementAge", 18, 17),
        ("fiPlan", "birthYear", 2199, 2200),
        ("fiPlan", "accountIds", [ACCOUNT_ID] * 500, [ACCOUNT_ID] * 501),
    ],
    ids=lambda value: ascii(value)[:24],
)
def test_field_limit_is_exact(phone, record_type, field_name, accepted_value, refused_value):
    accepted_record = create_record(record_type, **{field_name: accepted_value})
    refused_record = create_record(record_type, **{field_name: refused_value})

    assert get_invalid_indexes(phone.send_push(accepted_record, refused_record)) == [1]


@pytest.mark.parametrize("amount", [15.5, 15.0, "15", True, None, float("nan"), float("inf")])
def test_amount_must_be_a_json_integer(phone, amount):
    assert get_invalid_indexes(phone.send_push(create_record(amount=amount))) == [0]


@pytest.mark.parametrize("note", ["a\0b", "a\ud83d"], ids=["NUL", "lone surrogate"])
def test_text_that_postgresql_cannot_store_is_refused(phone, note):
    assert get_invalid_indexes(phone.send_push(create_record(note=note))) == [0]


@pytest.mark.parametrize("note", ["'); DROP TABLE records; --", 'a\nb\r\t"\\u0000\u2028', "拉面🍜"])
def test_text_is_returned_unchanged(phone, note):
    records = [create_record(note=note), create_record()]

    phone.send_push(*records)

    assert phone.pull_records() == records


@pytest.mark.parametrize("timestamp", ["2027-01-13T09:00:00Z", "2027-01-13T18:00:00.000999+09:00"])
def test_timestamp_is_returned_in_utc_milliseconds(phone, timestamp):
    phone.send_push(create_record(updated_at=timestamp))

    assert phone.pull_records()[0]["updatedAt"] == "2027-01-13T09:00:00.000Z"


@pytest.mark.parametrize(
    "timestamp", ["2027-01-13T09:00:00", "2027-02-30T09:00:00.000Z", "9999-12-31T23:00:00-05:00", 0]
)
def test_invalid_timestamp_is_refused(phone, timestamp):
    record = {**create_record(), "updatedAt": timestamp}

    assert get_invalid_indexes(phone.send_push(record)) == [0]


def test_omitted_optional_fields_are_present_in_a_pull(phone):
    record = create_record()
    data = {name: value for name, value in record["data"].items() if value not in (None, False)}
    sparse_record = {name: record[name] for name in ("recordType", "id", "updatedAt")}

    phone.send_push({**sparse_record, "data": data})

    assert phone.pull_records() == [record]


def test_response_names_each_invalid_record_once(phone):
    records = [
        create_record(),
        create_record(amount=0, date=""),
        create_record(),
        {**create_record(), "recordType": "budget"},
        create_record(unknownField=1),
        None,
    ]

    assert get_invalid_indexes(phone.send_push(*records)) == [1, 3, 4, 5]


def test_batch_with_an_invalid_record_stores_nothing(phone):
    phone.send_push(create_record(), create_record(amount=0))

    assert phone.pull_records() == []


def test_error_never_contains_the_rejected_input(phone):
    response = phone.send_push(
        create_record(amount="private"),
        create_record(private=1),
        {**create_record(), "recordType": "private"},
    )

    assert get_invalid_indexes(response) == [0, 1, 2]
    assert "private" not in response.text
