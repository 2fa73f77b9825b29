from apiflask import APIBlueprint

from sunslate.http import NO_CONTENT
from sunslate.notifications import inbox, preferences
from sunslate.notifications.schemas import (
    NotificationPage,
    NotificationSelection,
    NotificationToggleList,
    NotificationToggleUpdate,
)
from sunslate.schemas import PageQuery
from sunslate.schools.access import get_current_membership

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(NotificationPage)
def list_notifications(query: PageQuery) -> NotificationPage:
    return inbox.list_notifications(get_current_membership(), query)


@blueprint.post("/notifications/read")
@blueprint.input(NotificationSelection, arg_name="selection")
@blueprint.output({}, status_code=204)
def mark_notifications_as_read(selection: NotificationSelection) -> str:
    inbox.mark_as_read(get_current_membership(), selection.notification_id)
    return NO_CONTENT


@blueprint.get("/notification-toggles")
@blueprint.output(NotificationToggleList)
def list_notification_toggles() -> NotificationToggleList:
    return NotificationToggleList(items=preferences.list_toggles(get_current_membership()))


@blueprint.patch("/notification-toggles")
@blueprint.input(NotificationToggleUpdate, arg_name="update")
@blueprint.output({}, status_code=204)
def update_notification_toggle(update: NotificationToggleUpdate) -> str:
    preferences.update_toggle(get_current_membership(), update)
    return NO_CONTENT
