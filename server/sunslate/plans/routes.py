from uuid import UUID

from apiflask import APIBlueprint

from sunslate.http import NO_CONTENT
from sunslate.plans import access, service
from sunslate.plans.schemas import PlanDetail, PlanPage, PlanPublication, PlanSave
from sunslate.schemas import PageQuery
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role

blueprint = APIBlueprint("plans", __name__)


@blueprint.get("/plans")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(PlanPage)
def list_plans(query: PageQuery) -> PlanPage:
    membership = get_current_membership()
    require_role(membership, Role.TEACHER)
    return service.list_own_plans(membership, query)


@blueprint.get("/plans/<uuid:plan_id>")
@blueprint.output(PlanDetail)
def read_plan(plan_id: UUID) -> PlanDetail:
    return PlanDetail.model_validate(access.get_readable_plan(get_current_membership(), plan_id))


@blueprint.put("/plans/<uuid:plan_id>")
@blueprint.input(PlanSave, arg_name="save")
@blueprint.output(PlanDetail)
def save_plan(plan_id: UUID, save: PlanSave) -> PlanDetail:
    """Create the plan or replace its content."""
    return PlanDetail.model_validate(service.save_plan(get_current_membership(), plan_id, save))


@blueprint.post("/plans/<uuid:plan_id>/publish")
@blueprint.input(PlanPublication, arg_name="publication")
@blueprint.output(PlanDetail)
def publish_plan(plan_id: UUID, publication: PlanPublication) -> PlanDetail:
    plan = access.lock_own_plan(get_current_membership(), plan_id)
    service.publish_plan(plan, publication)
    return PlanDetail.model_validate(plan)


@blueprint.delete("/plans/<uuid:plan_id>")
@blueprint.output({}, status_code=204)
def delete_plan(plan_id: UUID) -> str:
    """Delete the plan, or archive it if it has assignments."""
    service.delete_plan(access.lock_own_plan(get_current_membership(), plan_id))
    return NO_CONTENT
