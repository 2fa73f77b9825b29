"""Checks PostgreSQL and Redis, then creates and migrates the database of DATABASE_URL."""

import sys
from argparse import ArgumentParser

from flask_migrate import upgrade
from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from dev.server.demo import load_demo_data_once
from sunslate.app import create_app
from sunslate.config import Settings, parse_database_url


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=5).ping()
    except RedisError:
        sys.exit("Cannot reach Redis. Start it, or set REDIS_URL in .env.")


def create_database(database_url: str, *, drop_existing: bool) -> None:
    url = parse_database_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    name = engine.dialect.identifier_preparer.quote(str(url.database))
    try:
        with engine.connect() as connection:
            if drop_existing:
                connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
            if url.database not in connection.scalars(text("SELECT datname FROM pg_database")):
                connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING UTF8"))
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL in .env. Cause: {cause}")


def prepare_database() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--drop-existing", action="store_true")
    parser.add_argument("--demo-data", action="store_true")
    arguments = parser.parse_args()
    settings = Settings()
    check_redis(settings.redis_url)
    create_database(settings.database_url, drop_existing=arguments.drop_existing)
    with create_app(settings).app_context():
        upgrade()
        if arguments.demo_data:
            load_demo_data_once()


if __name__ == "__main__":
    prepare_database()
