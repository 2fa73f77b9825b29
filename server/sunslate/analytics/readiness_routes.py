from uuid import UUID

from apiflask import APIBlueprint

from sunslate.analytics.readiness import build_readiness_summary
from sunslate.analytics.reminders import send_reminder
from sunslate.analytics.schemas import ClassReadinessSummary, ReminderReceipt
from sunslate.assignments.access import get_taught_assignment
from sunslate.classes.access import get_taught_class
from sunslate.schools.access import get_current_membership

blueprint = APIBlueprint("readiness", __name__)


@blueprint.get("/classes/<uuid:class_id>/readiness")
@blueprint.output(ClassReadinessSummary)
def read_readiness(class_id: UUID) -> ClassReadinessSummary:
    return build_readiness_summary(get_taught_class(get_current_membership(), class_id))


@blueprint.post("/assignments/<uuid:assignment_id>/reminders")
@blueprint.output(ReminderReceipt, status_code=201)
def create_reminder(assignment_id: UUID) -> ReminderReceipt:
    return send_reminder(get_taught_assignment(get_current_membership(), assignment_id))
