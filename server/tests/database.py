import asyncio

from sqlmodel import SQLModel

from app.db import open_session_factory


def count_rows(database):
    """Returns the row count of each table that has rows."""
    counts = {
        table_name: database.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]
        for table_name in SQLModel.metadata.tables
    }
    return {table_name: count for table_name, count in counts.items() if count}


def read_all_rows(database):
    return str([database.execute(f"TABLE {name}").fetchall() for name in SQLModel.metadata.tables])


def expire_rows(database, table_name):
    database.execute(f"UPDATE {table_name} SET expires_at = now() - interval '1 second'")


def run_job(database_url, job, *arguments):
    async def run_with_sessions():
        async with open_session_factory(database_url) as create_session:
            await job(create_session, *arguments)

    asyncio.run(run_with_sessions())
