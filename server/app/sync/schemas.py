from pydantic import Field

from app.schemas import RequestModel, ResponseModel
from app.sync.records import SyncRecord

MAX_BATCH_SIZE = 1000


class PushRequest(RequestModel):
    records: list[SyncRecord] = Field(max_length=MAX_BATCH_SIZE)


class PushResponse(ResponseModel):
    stored_count: int = Field(description="How many records were newer than the server's")


class PullResponse(ResponseModel):
    records: list[SyncRecord]
    next_since: str = Field(description="The next request's `since`; treat it as opaque")
    has_more: bool
    remaining_count: int = Field(
        description="How many records follow this page, up to `countLimit`"
    )


class LiveAuthentication(RequestModel):
    token: str
