from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update

from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.notifications.models import Notification
from sunslate.notifications.schemas import NotificationPage
from sunslate.schemas import PageQuery
from sunslate.schools.models import Membership


def is_unread_by(membership: Membership) -> ColumnElement[bool]:
    return and_(Notification.membership_id == membership.id, Notification.read_at.is_(None))


def list_notifications(membership: Membership, query: PageQuery) -> NotificationPage:
    statement = (
        select(Notification)
        .where(Notification.membership_id == membership.id)
        .order_by(Notification.created_at.desc(), Notification.id)
    )
    rows = db.session.scalars(query.limit_statement(statement)).all()
    notifications, next_offset = query.split_rows(rows)
    unread_count = db.session.scalar(select(func.count()).where(is_unread_by(membership)))
    return NotificationPage(items=notifications, next_offset=next_offset, unread_count=unread_count)


def mark_as_read(membership: Membership, notification_id: UUID | None) -> None:
    statement = update(Notification).where(is_unread_by(membership))
    if notification_id:
        statement = statement.where(Notification.id == notification_id)
    db.session.execute(statement.values(read_at=get_current_time()))
