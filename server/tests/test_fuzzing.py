"""Requests generated from openapi.json. FUZZ_EXAMPLE_COUNT=500 runs a longer, unseeded search."""

import json
import os
from datetime import UTC, date

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from app.cli import OPENAPI_PATH
from app.rates.refresh import refresh_rates
from dev.factories import DATA_BY_RECORD_TYPE, create_record
from dev.fakes import FileRateProvider
from tests.database import run_job

OPENAPI = json.loads(OPENAPI_PATH.read_text())
OPERATIONS = [(method, path) for path, methods in OPENAPI["paths"].items() for method in methods]

# FORMATS narrows two standard formats to the values that the server returns unchanged.
pytestmark = pytest.mark.filterwarnings("ignore:Overriding standard format")

fuzz = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 20)),
    derandomize="FUZZ_EXAMPLE_COUNT" not in os.environ,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)

# exclude_categories=[] admits lone surrogates.
any_text = st.text(st.characters(exclude_categories=[]))
any_json = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text,
    lambda children: st.lists(children) | st.dictionaries(any_text, children),
    max_leaves=5,
)
timestamps = st.datetimes(timezones=st.just(UTC)).map(
    lambda instant: instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")
)
local_dates = st.dates(date(1900, 1, 1), date(2199, 12, 31)).map(str)
FORMATS = {"uuid": st.uuids().map(str), "date-time": timestamps, "date": local_dates}


def create_strategy(schema):
    return from_schema({**schema, "components": OPENAPI["components"]}, custom_formats=FORMATS)


@st.composite
def replace_any_value(draw, value):
    """Draws a copy of the JSON value with arbitrary JSON at one position."""
    if not (value and isinstance(value, dict | list)) or draw(st.integers(0, 9)) == 9:
        return draw(any_json)
    copy = value.copy()
    key = draw(st.sampled_from(list(value) if isinstance(value, dict) else range(len(value))))
    copy[key] = draw(replace_any_value(value[key]))
    return copy


def create_request_strategy(operation):
    parameters = {
        parameter["name"]: create_strategy(parameter["schema"]) | st.text()
        for parameter in operation.get("parameters", [])
    }
    options = {"params": st.fixed_dictionaries({}, optional=parameters)}
    if "requestBody" in operation:
        bodies = create_strategy(operation["requestBody"]["content"]["application/json"]["schema"])
        options["content"] = (bodies | bodies.flatmap(replace_any_value)).map(json.dumps)
    return st.fixed_dictionaries(options)


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_any_request_gets_a_documented_status(start_server, database_url, method, path):
    run_job(database_url, refresh_rates, FileRateProvider())
    phone = start_server(codes_per_ip_per_hour=10**6, event_batches_per_ip_per_hour=10**6).sign_in()
    operation = OPENAPI["paths"][path][method]

    @fuzz
    @given(create_request_strategy(operation))
    def check_status(options):
        status = phone.send_request(method, path, **options).status_code

        assert status < 500
        assert str(status) in operation["responses"]

    check_status()


@pytest.mark.parametrize("record_type", DATA_BY_RECORD_TYPE)
def test_any_record_valid_in_the_schema_round_trips(phone, database, record_type):
    schema_name = f"{record_type[0].upper()}{record_type[1:]}Record-Output"

    @fuzz
    @given(create_strategy({"$ref": f"#/components/schemas/{schema_name}"}))
    def check_round_trip(record):
        database.execute("DELETE FROM records")

        phone.send_push(record).raise_for_status()

        assert phone.pull_records() == [record]

    check_round_trip()


@pytest.mark.parametrize("record_type", DATA_BY_RECORD_TYPE)
def test_any_corrupted_record_is_accepted_or_named(phone, record_type):
    @fuzz
    @given(replace_any_value(create_record(record_type)))
    def check_response(record):
        response = phone.send_push(create_record(), record)

        if response.status_code != 200:
            assert [invalid["index"] for invalid in response.json()["invalidRecords"]] == [1]

    check_response()
