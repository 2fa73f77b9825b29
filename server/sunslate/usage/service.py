from sqlalchemy import exists, select

from sunslate.clock import get_current_date, get_day_start
from sunslate.extensions import db
from sunslate.schools.models import Membership
from sunslate.usage.models import UsageEvent, UsageEventKind


def record_usage_event(
    membership: Membership,
    kind: UsageEventKind,
    *,
    grade: str | None = None,
    subject: str | None = None,
) -> UsageEvent:
    event = UsageEvent(
        school_id=membership.school_id, membership_id=membership.id, role=membership.role, kind=kind
    )
    set_event_labels(event, grade, subject)
    db.session.add(event)
    return event


def set_event_labels(event: UsageEvent, grade: str | None, subject: str | None) -> None:
    event.grade = grade or None
    event.subject = subject or None


def record_daily_sign_in(membership: Membership) -> None:
    """Record `signIn` once per day of the school's time zone, since a token outlives a day."""
    if membership.school is None:
        return
    timezone = membership.school.timezone
    day_start = get_day_start(get_current_date(timezone), timezone)
    is_recorded = exists().where(
        UsageEvent.membership_id == membership.id,
        UsageEvent.kind == UsageEventKind.SIGN_IN,
        UsageEvent.at >= day_start,
    )
    if not db.session.scalar(select(is_recorded)):
        record_usage_event(membership, UsageEventKind.SIGN_IN)
