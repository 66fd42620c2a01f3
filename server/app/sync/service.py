import json
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.users import lock_user
from app.errors import ApiError, ErrorCode
from app.sync.notifications import notify_user
from app.sync.records import SyncRecord

RECORD_LIST_ADAPTER = TypeAdapter(list[SyncRecord])

# One statement with one JSON parameter is about twice as fast as a bound parameter per column.
# xmax is 0 in a row that the statement inserted rather than updated.
UPSERT_RECORDS = text("""
    WITH stored AS (
        INSERT INTO records (user_id, id, record_type, updated_at, synced_at, payload)
        SELECT
            :user_id,
            CAST(payload ->> 'id' AS uuid),
            payload ->> 'recordType',
            CAST(payload ->> 'updatedAt' AS timestamptz),
            :start_time + ordinal * interval '1 microsecond',
            payload
        FROM jsonb_array_elements(CAST(:records AS jsonb)) WITH ORDINALITY batch(payload, ordinal)
        ON CONFLICT (user_id, id, record_type) DO UPDATE
        SET updated_at = excluded.updated_at,
            synced_at = excluded.synced_at,
            payload = excluded.payload
        WHERE excluded.updated_at > records.updated_at
        RETURNING xmax = 0 AS is_new
    )
    SELECT count(*), count(*) FILTER (WHERE is_new) FROM stored
""")

SELECT_PAGE = text("""
    WITH page AS (
        SELECT string_agg(CAST(payload AS text), ',' ORDER BY synced_at) AS payloads,
               max(synced_at) AS end_time
        FROM (
            SELECT payload, synced_at FROM records
            WHERE user_id = :user_id AND synced_at > :since
            ORDER BY synced_at LIMIT :page_size
        ) page_records
    )
    SELECT coalesce(payloads, ''),
           coalesce(end_time, :since),
           (SELECT count(*) FROM records WHERE user_id = :user_id AND synced_at > end_time)
    FROM page
""")


def select_newest_versions(records: list[SyncRecord]) -> list[SyncRecord]:
    """Keeps one version of each record, since ON CONFLICT cannot update a row twice."""
    newest: dict[tuple[str, str], SyncRecord] = {}
    for record in records:
        key = (record.record_type, record.id)
        if key not in newest or record.updated_at > newest[key].updated_at:
            newest[key] = record
    return list(newest.values())


async def store_records(
    database: AsyncSession, user_id: UUID, records: list[SyncRecord], max_record_count: int
) -> int:
    """Stores each record that is newer than the server's version, and returns how many were."""
    records_json = RECORD_LIST_ADAPTER.dump_json(select_newest_versions(records), by_alias=True)
    # Under this lock, commits happen in synced_at order, so a pull cannot skip a record.
    user = await lock_user(database, user_id)
    start_time = max(datetime.now(UTC), user.last_synced_at)
    connection = await database.connection()
    result = await connection.execute(
        UPSERT_RECORDS,
        {"user_id": user_id, "start_time": start_time, "records": records_json.decode()},
    )
    stored_count, new_count = map(int, result.one())
    if new_count > 0 and user.record_count + new_count > max_record_count:
        raise ApiError(
            ErrorCode.RECORD_LIMIT_REACHED, f"An account holds at most {max_record_count} records"
        )
    if stored_count > 0:
        user.record_count += new_count
        user.last_synced_at = start_time + timedelta(microseconds=len(records))
        await notify_user(database, user_id)
        await database.commit()
    return stored_count


async def read_page_json(
    database: AsyncSession, user_id: UUID, since: datetime, page_size: int
) -> str:
    """Returns a PullResponse as JSON. The payloads, validated when stored, are not parsed."""
    connection = await database.connection()
    result = await connection.execute(
        SELECT_PAGE, {"user_id": user_id, "since": since, "page_size": page_size}
    )
    payloads, end_time, remaining_count = result.one()
    next_since = end_time.astimezone(UTC).isoformat(timespec="microseconds").replace("+00:00", "Z")
    return (
        f'{{"records":[{payloads}],"nextSince":"{next_since}",'
        f'"hasMore":{json.dumps(remaining_count > 0)},"remainingCount":{remaining_count}}}'
    )
