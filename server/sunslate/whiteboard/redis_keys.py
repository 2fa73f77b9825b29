from uuid import UUID

from sunslate.config import get_settings

KEY_LIFETIME_SECONDS = 24 * 60 * 60


def build_session_key(session_id: UUID, name: str) -> str:
    return f"{get_settings().redis_key_prefix}:whiteboard:{session_id}:{name}"
