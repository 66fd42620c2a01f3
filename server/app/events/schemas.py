from typing import Annotated, Literal

from pydantic import Field

from app.schemas import RequestModel

MAX_EVENT_COUNT = 100


class ScreenEvent(RequestModel):
    kind: Literal["screen"]
    name: Literal[
        "welcome",
        "onboarding",
        "signIn",
        "log",
        "search",
        "transactionEditor",
        "accounts",
        "accountDetail",
        "accountEditor",
        "netWorth",
        "checkIn",
        "independence",
        "settings",
        "categories",
        "import",
        "backup",
        "recurring",
        "privacy",
    ]


class FeatureEvent(RequestModel):
    kind: Literal["feature"]
    name: Literal[
        "assistantText",
        "assistantVoice",
        "assistantQuestion",
        "manualEntry",
        "transfer",
        "valuation",
        "csvExport",
        "csvImport",
        "backup",
        "restore",
        "recurringRule",
        "appLock",
    ]


class CrashEvent(RequestModel):
    kind: Literal["crash"]
    name: Literal[
        "Error",
        "AggregateError",
        "EvalError",
        "RangeError",
        "ReferenceError",
        "SyntaxError",
        "TypeError",
        "URIError",
        "Other",
    ]


Event = Annotated[ScreenEvent | FeatureEvent | CrashEvent, Field(discriminator="kind")]


class EventBatch(RequestModel):
    events: list[Event] = Field(min_length=1, max_length=MAX_EVENT_COUNT)
