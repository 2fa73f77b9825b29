import pytest
from pydantic import ValidationError

from sunslate.config import Settings


@pytest.mark.parametrize(
    "variable",
    ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "PUBLIC_URL", "MEDIA_DIRECTORY", "MAIL_SERVER"],
)
def test_settings_require_variable(environment, monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(ValidationError, match=variable.lower()):
        Settings()
