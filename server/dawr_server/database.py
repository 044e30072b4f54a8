import sqlite3
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, BigInteger, MetaData, event, make_url
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import DeclarativeBase

from dawr_server.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
SQLITE_FILE_NAME = "dawr.sqlite3"
# SQLite connections poll for the write lock, and with many of them some time out under load.
# With a small pool, a process's threads wait in the pool's queue instead.
POOL_SIZE_BY_BACKEND = {"sqlite": 2, "postgresql": 10}


class Base(DeclarativeBase):
    # Alembic needs a name for each constraint that it alters on SQLite.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    # Instants are epoch milliseconds, which exceed 32 bits.
    type_annotation_map = {int: BigInteger}  # noqa: RUF012


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def get_database_url(settings: Settings) -> URL:
    if settings.database_url is None:
        return URL.create("sqlite", database=str(settings.data_directory / SQLITE_FILE_NAME))
    return make_url(settings.database_url).set(drivername="postgresql+psycopg")


def configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute("PRAGMA busy_timeout = 5000")
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA foreign_keys = ON")


def init_database(app: Flask, settings: Settings) -> None:
    url = get_database_url(settings)
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": POOL_SIZE_BY_BACKEND[url.get_backend_name()],
        "max_overflow": 0,
        # Otherwise an error's text includes users' values.
        "hide_parameters": True,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    with app.app_context():
        if db.engine.dialect.name == "sqlite":
            event.listen(db.engine, "connect", configure_sqlite_connection)


def create_insert(model: type[Base]) -> sqlite.Insert | postgresql.Insert:
    """Return the current dialect's INSERT, which supports ON CONFLICT."""
    if db.engine.dialect.name == "sqlite":
        return sqlite.insert(model)
    return postgresql.insert(model)
