from datetime import timedelta

from sunslate.accounts.sessions import revoke_sessions
from sunslate.auth.models import AuthSession
from sunslate.clock import get_current_time
from sunslate.jobs import register_periodic_job


@register_periodic_job(timedelta(minutes=10))
def revoke_expired_sessions() -> None:
    revoke_sessions(AuthSession.expires_at <= get_current_time())
