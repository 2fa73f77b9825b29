"""Expiring URLs, with which a video player reads private media without a bearer token."""

from itsdangerous import BadSignature, URLSafeSerializer

from sunslate.clock import get_current_time
from sunslate.config import get_settings
from sunslate.errors import ForbiddenError

SIGNING_PERIOD_SECONDS = 6 * 60 * 60


def create_serializer(storage_name: str) -> URLSafeSerializer:
    secret_key = get_settings().secret_key.get_secret_value()
    return URLSafeSerializer(secret_key, salt=f"media:{storage_name}")


def build_signed_url(storage_name: str) -> str:
    """Return a URL that expires at the end of the next signing period.

    The URL is the same throughout a period, so that refetching a plan does not reload its media.
    """
    period_index = int(get_current_time().timestamp()) // SIGNING_PERIOD_SECONDS
    token = create_serializer(storage_name).dumps((period_index + 2) * SIGNING_PERIOD_SECONDS)
    return get_settings().build_public_url(f"/media/{storage_name}?token={token}")


def verify_url_token(storage_name: str, token: str) -> None:
    try:
        expiry_timestamp = create_serializer(storage_name).loads(token)
    except BadSignature as error:
        raise ForbiddenError("The media URL's signature is not valid") from error
    if expiry_timestamp <= get_current_time().timestamp():
        raise ForbiddenError("The media URL has expired")
