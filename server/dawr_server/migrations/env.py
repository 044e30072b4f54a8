"""Alembic's entry point, which Flask-Migrate runs inside an application context."""

from alembic import context

from dawr_server.database import Base, db

with db.engine.connect() as connection:
    # The connection's pragma changes below, so it must not return to the pool.
    connection.detach()
    if connection.dialect.name == "sqlite":
        # A batch migration drops and recreates a table, which would cascade to its child rows.
        connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
        connection.commit()

    context.configure(connection=connection, target_metadata=Base.metadata, render_as_batch=True)
    with context.begin_transaction():
        context.run_migrations()
