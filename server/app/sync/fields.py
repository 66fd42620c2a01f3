"""Field types of synced records. The limits equal those of the app's src/constants/limits.ts."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StrictInt

# Amounts are in minor units, so the bounds allow for a currency with three decimals.
MAX_AMOUNT = 999_999_999_990
MAX_BALANCE = 999_999_999_990_000
MAX_SAFE_INTEGER = 2**53 - 1

CANONICAL_TIMESTAMP_LENGTH = len("2027-01-13T09:00:00.000Z")
TIMESTAMP_PATTERN = (
    r"^[0-9]{4}-[0-9]{2}-[0-9]{2}"
    r"T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9](\.[0-9]{1,9})?"
    r"(Z|[+-][0-9]{2}:[0-9]{2})$"
)


def convert_to_utc(instant: datetime) -> datetime:
    try:
        return instant.astimezone(UTC)
    except OverflowError:
        raise ValueError("The instant is outside the years 1 to 9999 in UTC") from None


def normalize_timestamp(text: str) -> str:
    instant = datetime.fromisoformat(text)
    # The app sends the canonical form, and formatting it again would slow every push.
    if len(text) == CANONICAL_TIMESTAMP_LENGTH and text.endswith("Z"):
        return text
    return convert_to_utc(instant).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def check_date_exists(text: str) -> str:
    date.fromisoformat(text)
    return text


Timestamp = Annotated[
    str,
    Field(pattern=TIMESTAMP_PATTERN, json_schema_extra={"format": "date-time"}),
    AfterValidator(normalize_timestamp),
]
LocalDate = Annotated[
    str,
    Field(pattern=r"^(19|20|21)[0-9]{2}-[0-9]{2}-[0-9]{2}$", json_schema_extra={"format": "date"}),
    AfterValidator(check_date_exists),
]
# Lowercase only: the phone compares ids as strings, so the server must not respell one.
RecordId = Annotated[
    str,
    Field(
        pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$", json_schema_extra={"format": "uuid"}
    ),
]

# PostgreSQL cannot store NUL or a lone surrogate. Matching a pattern makes Pydantic encode the
# string as UTF-8, which refuses the latter. Lengths count code points.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
AccountName = Annotated[Text, Field(min_length=1, max_length=40)]
CategoryName = Annotated[Text, Field(min_length=1, max_length=30)]
IconName = Annotated[Text, Field(max_length=60)]
Keywords = Annotated[list[Annotated[Text, Field(max_length=40)]], Field(max_length=100)]
Note = Annotated[Text, Field(max_length=200)]
Phrase = Annotated[Text, Field(max_length=2000)]
PlanAccountIds = Annotated[list[RecordId], Field(max_length=500)]

Amount = Annotated[StrictInt, Field(ge=1, le=MAX_AMOUNT)]
Balance = Annotated[StrictInt, Field(ge=-MAX_BALANCE, le=MAX_BALANCE)]
NonNegativeBalance = Annotated[StrictInt, Field(ge=0, le=MAX_BALANCE)]
SortOrder = Annotated[StrictInt, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
