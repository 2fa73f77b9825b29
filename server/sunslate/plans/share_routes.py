from uuid import UUID

from apiflask import APIBlueprint

from sunslate.plans import access, sharing
from sunslate.plans.share_schemas import (
    ColleaguePage,
    ColleagueQuery,
    PlanShareList,
    PlanShareUpdate,
)
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role

blueprint = APIBlueprint("plan_shares", __name__)


@blueprint.get("/colleagues")
@blueprint.input(ColleagueQuery, location="query", arg_name="query")
@blueprint.output(ColleaguePage)
def list_colleagues(query: ColleagueQuery) -> ColleaguePage:
    teacher = get_current_membership()
    require_role(teacher, Role.TEACHER)
    return sharing.list_colleagues(teacher, query)


@blueprint.get("/plans/<uuid:plan_id>/shares")
@blueprint.output(PlanShareList)
def list_shares(plan_id: UUID) -> PlanShareList:
    return sharing.list_shares(access.get_own_plan(get_current_membership(), plan_id))


@blueprint.patch("/plans/<uuid:plan_id>/shares")
@blueprint.input(PlanShareUpdate, arg_name="update")
@blueprint.output(PlanShareList)
def update_shares(plan_id: UUID, update: PlanShareUpdate) -> PlanShareList:
    """Add, change and revoke shares. Only new recipients are notified."""
    owner = get_current_membership()
    plan = access.lock_own_plan(owner, plan_id)
    sharing.update_shares(owner, plan, update)
    return sharing.list_shares(plan)
