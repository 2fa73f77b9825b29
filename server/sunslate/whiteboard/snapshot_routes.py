from uuid import UUID

from apiflask import APIBlueprint

from sunslate.drawings.schemas import SnapshotDetail
from sunslate.plans.schemas import PlanDetail
from sunslate.plans.serialisation import describe_plan
from sunslate.schools.access import get_current_membership
from sunslate.whiteboard import access, snapshots
from sunslate.whiteboard.schemas import PlanPagesAddition

blueprint = APIBlueprint("snapshots", __name__)


@blueprint.post("/whiteboard-sessions/<uuid:session_id>/save-to-plan")
@blueprint.input(PlanPagesAddition, arg_name="addition")
@blueprint.output(PlanDetail)
def add_pages_to_plan(session_id: UUID, addition: PlanPagesAddition) -> PlanDetail:
    teacher = get_current_membership()
    session = access.lock_own_session(teacher, session_id)
    return describe_plan(teacher, snapshots.add_pages_to_plan(session, addition))


@blueprint.post("/whiteboard-sessions/<uuid:session_id>/pages/<int:page_index>/snapshots")
@blueprint.output(SnapshotDetail, status_code=201)
def create_snapshot(session_id: UUID, page_index: int) -> SnapshotDetail:
    """Copy a page, for the plan editor to attach to an activity."""
    teacher = get_current_membership()
    page = access.get_page(access.get_taught_session(teacher, session_id), page_index)
    return SnapshotDetail.model_validate(snapshots.create_snapshot(teacher, page))
