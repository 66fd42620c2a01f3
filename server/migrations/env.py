import psycopg
from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

# Importing the models registers their tables in SQLModel.metadata.
import app.auth.models
import app.events.models
import app.rate_limits.models
import app.rates.models
import app.sync.models  # noqa: F401
from app.config import DatabaseSettings
from app.db import DRIVER_URL

# A caller of Alembic's Python API passes the address; the command line reads DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(
    DRIVER_URL, creator=lambda: psycopg.connect(database_url), poolclass=NullPool
)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
