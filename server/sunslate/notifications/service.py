"""Delivers a notification to the inbox, over the socket and by mail."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from flask_babel import force_locale
from sqlalchemy import ARRAY, Uuid, func, insert, literal, select
from sqlalchemy.orm import joinedload

from sunslate.extensions import db
from sunslate.mail.service import queue_mail
from sunslate.notifications.messages import build_mail_content
from sunslate.notifications.models import Notification, NotificationChannel, NotificationKind
from sunslate.notifications.preferences import Preferences
from sunslate.notifications.schemas import NotificationCreated
from sunslate.realtime.service import emit_to_memberships
from sunslate.schools.models import Membership, MembershipStatus


def notify_memberships(
    kind: NotificationKind,
    subject_id_by_membership_id: Mapping[UUID, UUID],
    *,
    subject_title: str,
    source_name: str,
) -> None:
    """Notify each membership about its subject. `source_name` is a person's or a class's name."""
    recipients = db.session.scalars(
        select(Membership)
        .where(Membership.id.in_(subject_id_by_membership_id.keys()))
        .where(Membership.status != MembershipStatus.REMOVED)
        .options(joinedload(Membership.user))
    ).all()
    preferences = Preferences(subject_id_by_membership_id.keys())

    inbox_ids = [
        recipient.id
        for recipient in recipients
        if preferences.is_enabled(recipient.id, kind, NotificationChannel.INBOX)
    ]
    subject_ids = [subject_id_by_membership_id[membership_id] for membership_id in inbox_ids]
    db.session.execute(
        insert(Notification)
        .values(
            id=func.gen_random_uuid(),
            # Two `unnest` calls advance together, which makes one row per recipient.
            membership_id=func.unnest(literal(inbox_ids, ARRAY(Uuid))),
            subject_id=func.unnest(literal(subject_ids, ARRAY(Uuid))),
            kind=kind,
            subject_title=subject_title,
            source_name=source_name,
        )
        .inline()
    )
    emit_to_memberships("notification:new", NotificationCreated(kind=kind), inbox_ids)

    emails_by_language = defaultdict(list)
    for recipient in recipients:
        if recipient.user and preferences.is_enabled(recipient.id, kind, NotificationChannel.EMAIL):
            emails_by_language[recipient.user.language].append(recipient.user.email)
    for language, emails in emails_by_language.items():
        with force_locale(language):
            queue_mail(emails, build_mail_content(kind, subject_title, source_name))
