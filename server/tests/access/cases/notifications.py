from sunslate.notifications.models import Notification, NotificationKind
from tests.access.scenario import Target, define_access
from tests.support.factories import save_record


@define_access("GET /notifications", Target.OWN_DATA)
def build_inbox_request(scenario):
    columns = {
        "membership_id": scenario.student.id,
        "kind": NotificationKind.LIVE_SESSION,
        "subject_id": scenario.school_class.id,
        "subject_title": "Maths 8A",
        "source_name": "Meera Iyer",
    }
    save_record(Notification, columns)
    return {"path": "/notifications"}


@define_access("POST /notifications/read", Target.OWN_DATA)
def build_read_request(_scenario):
    return {"path": "/notifications/read", "json": {"notificationId": None}}


@define_access("GET /notification-toggles", Target.OWN_DATA)
def build_toggle_list_request(_scenario):
    return {"path": "/notification-toggles"}


@define_access("PATCH /notification-toggles", Target.OWN_DATA)
def build_toggle_update_request(_scenario):
    toggle = {"kind": "planShared", "channel": "email", "isEnabled": False}
    return {"path": "/notification-toggles", "json": toggle}
