import os
import uuid
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

TEST_DATABASE_URL = os.environ.get("TEST_DATABASE_URL") or None


@contextmanager
def create_temporary_database(server_url=TEST_DATABASE_URL):
    """Yield a DATABASE_URL for a new schema at `server_url`. None stays None, meaning SQLite."""
    if server_url is None:
        yield None
        return
    schema_name = f"dawr_test_{uuid.uuid4().hex}"
    url = make_url(server_url).update_query_dict({"options": f"-csearch_path={schema_name}"})
    with psycopg.connect(server_url, autocommit=True) as connection:
        connection.execute(f"CREATE SCHEMA {schema_name}")
        try:
            yield url.render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP SCHEMA {schema_name} CASCADE")
