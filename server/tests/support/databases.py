import uuid
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url


@contextmanager
def create_temporary_schema(database_url):
    """Yield a URL whose connections use a new, empty schema of the `database_url` database."""
    schema_name = f"dawr_test_{uuid.uuid4().hex}"
    url = make_url(database_url).update_query_dict({"options": f"-csearch_path={schema_name}"})
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"CREATE SCHEMA {schema_name}")
        try:
            yield url.render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP SCHEMA {schema_name} CASCADE")
