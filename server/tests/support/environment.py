"""Each pytest process gets its own database, Redis key prefix and media directory."""

import os
from uuid import uuid4

import pytest
from dotenv import find_dotenv, load_dotenv
from flask_migrate import upgrade
from redis import Redis
from sqlalchemy import NullPool, create_engine, text

from sunslate.app import create_app
from sunslate.config import parse_database_url
from sunslate.extensions import db, get_redis
from sunslate.jobs import celery_app
from tests.support.client import ApiClient


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    """Set the server's environment variables, which subprocesses inherit."""
    load_dotenv(find_dotenv())
    name = f"sunslate_test_{uuid4().hex[:12]}"
    server_url = parse_database_url(os.environ.get("DATABASE_URL") or "postgresql://127.0.0.1")
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    variables = {
        "DATABASE_URL": server_url.set(database=name).render_as_string(hide_password=False),
        "REDIS_URL": os.environ.get("REDIS_URL") or "redis://127.0.0.1",
        "REDIS_KEY_PREFIX": name,
        "SECRET_KEY": uuid4().hex,
        "PUBLIC_URL": "http://localhost",
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_SENDER": "sunslate@school.example",
        "LOG_LEVEL": "WARNING",
    }
    os.environ.update(variables)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        yield variables
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@pytest.fixture(scope="session")
def app(environment):
    app = create_app()
    app.testing = True
    app.extensions["mail"].suppress = True
    app.test_client_class = ApiClient
    celery_app.conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def database(app, environment):
    """Give the test an application context, and delete its rows and Redis keys afterwards."""
    with app.app_context():
        yield db
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text("".join(f"DELETE FROM {table.name};" for table in tables)))
        db.session.commit()
        delete_redis_keys(get_redis(), environment["REDIS_KEY_PREFIX"])


def delete_redis_keys(redis: Redis, key_prefix):
    if keys := redis.keys(f"{key_prefix}:*"):
        redis.delete(*keys)
