from uuid import UUID

from apiflask import APIBlueprint

from sunslate.http import NO_CONTENT
from sunslate.plans import access, duplication, listing, service
from sunslate.plans.completeness import require_complete_plan
from sunslate.plans.schemas import (
    PlanDeletion,
    PlanDetail,
    PlanDuplication,
    PlanLibraryUpdate,
    PlanPage,
    PlanPublication,
    PlanQuery,
    PlanSave,
)
from sunslate.plans.serialisation import describe_plan
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role

blueprint = APIBlueprint("plans", __name__)


@blueprint.get("/plans")
@blueprint.input(PlanQuery, location="query", arg_name="query")
@blueprint.output(PlanPage)
def list_plans(query: PlanQuery) -> PlanPage:
    membership = get_current_membership()
    require_role(membership, Role.TEACHER)
    return listing.list_plans(membership, query)


@blueprint.get("/plans/<uuid:plan_id>")
@blueprint.output(PlanDetail)
def read_plan(plan_id: UUID) -> PlanDetail:
    reader = get_current_membership()
    return describe_plan(reader, access.get_readable_plan(reader, plan_id))


@blueprint.put("/plans/<uuid:plan_id>")
@blueprint.input(PlanSave, arg_name="save")
@blueprint.output(PlanDetail)
def save_plan(plan_id: UUID, save: PlanSave) -> PlanDetail:
    """Create the plan or replace its content."""
    owner = get_current_membership()
    return describe_plan(owner, service.save_plan(owner, plan_id, save))


@blueprint.post("/plans/<uuid:plan_id>/validate")
@blueprint.output({}, status_code=204)
def validate_plan(plan_id: UUID) -> str:
    """Answer with the error that publishing would give, and change nothing."""
    plan = access.get_own_plan(get_current_membership(), plan_id)
    require_complete_plan(plan, plan.activities)
    return NO_CONTENT


@blueprint.post("/plans/<uuid:plan_id>/publish")
@blueprint.input(PlanPublication, arg_name="publication")
@blueprint.output(PlanDetail)
def publish_plan(plan_id: UUID, publication: PlanPublication) -> PlanDetail:
    owner = get_current_membership()
    plan = access.lock_own_plan(owner, plan_id)
    service.publish_plan(plan, publication)
    return describe_plan(owner, plan)


@blueprint.put("/plans/<uuid:plan_id>/library")
@blueprint.input(PlanLibraryUpdate, arg_name="update")
@blueprint.output(PlanDetail)
def set_library_listing(plan_id: UUID, update: PlanLibraryUpdate) -> PlanDetail:
    owner = get_current_membership()
    plan = access.lock_own_plan(owner, plan_id)
    service.set_library_listing(plan, update.is_in_library)
    return describe_plan(owner, plan)


@blueprint.post("/plans/<uuid:plan_id>/duplicate")
@blueprint.input(PlanDuplication, arg_name="body")
@blueprint.output(PlanDetail, status_code=201)
def duplicate_plan(plan_id: UUID, body: PlanDuplication) -> PlanDetail:
    """Copy the plan into the caller's drafts."""
    teacher = get_current_membership()
    original = access.get_copyable_plan(teacher, plan_id)
    return describe_plan(teacher, duplication.duplicate_plan(teacher, original, body.title))


@blueprint.delete("/plans/<uuid:plan_id>")
@blueprint.output(PlanDeletion)
def delete_plan(plan_id: UUID) -> PlanDeletion:
    """Delete the plan, or archive it if it has assignments."""
    return service.delete_plan(access.lock_own_plan(get_current_membership(), plan_id))


@blueprint.post("/plans/<uuid:plan_id>/restore")
@blueprint.output(PlanDetail)
def restore_plan(plan_id: UUID) -> PlanDetail:
    """Return an archived plan to its published state."""
    owner = get_current_membership()
    plan = access.lock_own_plan(owner, plan_id)
    service.restore_plan(plan)
    return describe_plan(owner, plan)
