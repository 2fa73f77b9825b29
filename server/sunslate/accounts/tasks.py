from datetime import timedelta

from sqlalchemy import delete

from sunslate.accounts.models import EmailToken
from sunslate.accounts.sessions import revoke_sessions
from sunslate.accounts.token_mail import mail_unsent_tokens, select_unsent_tokens
from sunslate.auth.models import AuthSession
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.jobs import register_periodic_job
from sunslate.transactions import run_after_commit


@register_periodic_job(timedelta(minutes=10))
def revoke_expired_sessions() -> None:
    revoke_sessions(AuthSession.expires_at <= get_current_time())


@register_periodic_job(timedelta(minutes=1))
def retry_unsent_tokens() -> None:
    """Recover the tokens whose task was lost, as in a Redis outage."""
    if db.session.scalar(select_unsent_tokens().limit(1)):
        run_after_commit(mail_unsent_tokens.delay)


@register_periodic_job(timedelta(hours=1))
def delete_expired_tokens() -> None:
    """Keep invitations, whose dates the roster shows."""
    db.session.execute(
        delete(EmailToken).where(
            EmailToken.expires_at <= get_current_time(), EmailToken.membership_id.is_(None)
        )
    )
