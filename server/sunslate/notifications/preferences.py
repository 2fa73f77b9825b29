from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from sunslate.extensions import db
from sunslate.notifications.models import (
    NotificationChannel,
    NotificationKind,
    NotificationPreference,
)
from sunslate.notifications.schemas import NotificationToggle, NotificationToggleUpdate
from sunslate.schools.models import Membership, Role

KINDS_BY_ROLE: dict[Role, list[NotificationKind]] = {
    Role.TEACHER: [NotificationKind.PLAN_SHARED],
    Role.STUDENT: [kind for kind in NotificationKind if kind is not NotificationKind.PLAN_SHARED],
}


class Preferences:
    """The toggles of `membership_ids`, loaded in one query."""

    def __init__(self, membership_ids: Collection[UUID]) -> None:
        rows = db.session.scalars(
            select(NotificationPreference).where(
                NotificationPreference.membership_id.in_(membership_ids)
            )
        )
        self.stored = {(row.membership_id, row.kind, row.channel): row.is_enabled for row in rows}

    def is_enabled(
        self, membership_id: UUID, kind: NotificationKind, channel: NotificationChannel
    ) -> bool:
        # Students are usually in the room when a session starts, so that mail is opt-in.
        default = (kind, channel) != (NotificationKind.LIVE_SESSION, NotificationChannel.EMAIL)
        return self.stored.get((membership_id, kind, channel), default)


def list_toggles(membership: Membership) -> list[NotificationToggle]:
    """List the toggles that apply: mail goes only to a membership with a user account."""
    preferences = Preferences([membership.id])
    channels = list(NotificationChannel) if membership.user_id else [NotificationChannel.INBOX]
    return [
        NotificationToggle(
            kind=kind,
            channel=channel,
            is_enabled=preferences.is_enabled(membership.id, kind, channel),
        )
        for kind in KINDS_BY_ROLE.get(membership.role, [])
        for channel in channels
    ]


def update_toggle(membership: Membership, update: NotificationToggleUpdate) -> None:
    db.session.merge(NotificationPreference(membership_id=membership.id, **dict(update)))
