from datetime import datetime
from uuid import UUID

from sunslate.notifications.models import NotificationChannel, NotificationKind
from sunslate.schemas import Page, RequestModel, ResponseModel


class NotificationDetail(ResponseModel):
    id: UUID
    kind: NotificationKind
    subject_id: UUID
    subject_title: str
    source_name: str
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page):
    items: list[NotificationDetail]
    unread_count: int


class NotificationCreated(ResponseModel):
    """The payload of the Socket.IO event `notification:new`."""

    kind: NotificationKind


class NotificationSelection(RequestModel):
    """One notification, or all of the membership's if `notificationId` is null."""

    notification_id: UUID | None


class NotificationToggleUpdate(RequestModel):
    kind: NotificationKind
    channel: NotificationChannel
    is_enabled: bool


class NotificationToggle(ResponseModel):
    kind: NotificationKind
    channel: NotificationChannel
    is_enabled: bool


class NotificationToggleList(ResponseModel):
    items: list[NotificationToggle]
