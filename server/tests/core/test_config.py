import pytest
from pydantic import ValidationError
from sqlalchemy import NullPool, create_engine, make_url, text

from sunslate.config import Settings


@pytest.mark.parametrize(
    "variable",
    ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "PUBLIC_URL", "MEDIA_DIRECTORY", "MAIL_SERVER"],
)
def test_settings_require_variable(environment, monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(ValidationError, match=variable.lower()):
        Settings()


def test_connection_keeps_the_options_of_the_database_url(environment):
    url = make_url(environment["DATABASE_URL"]).update_query_dict({"options": "-c work_mem=7MB"})
    config = Settings(database_url=url.render_as_string(hide_password=False)).build_flask_config()
    engine = create_engine(
        config["SQLALCHEMY_DATABASE_URI"], poolclass=NullPool, **config["SQLALCHEMY_ENGINE_OPTIONS"]
    )

    with engine.connect() as connection:
        assert connection.scalar(text("SHOW work_mem")) == "7MB"


def test_connection_disables_jit(database):
    assert database.session.scalar(text("SHOW jit")) == "off"
