from sunslate.schools.models import Role
from tests.access.scenario import CLASS_TEACHER, Target, define_access, select_actors
from tests.support.factories import create_plan, create_published_plan
from tests.support.requests import build_plan_save


@define_access("GET /plans", Target.OWN_DATA, select_actors(Role.TEACHER))
def build_list_request(scenario):
    create_plan(scenario.teacher)
    return {"path": "/plans"}


@define_access("GET /plans/{plan_id}", Target.RECORD, CLASS_TEACHER)
@define_access("DELETE /plans/{plan_id}", Target.RECORD, CLASS_TEACHER)
def build_plan_request(scenario):
    return {"path": f"/plans/{create_plan(scenario.teacher).id}"}


@define_access("PUT /plans/{plan_id}", Target.RECORD, CLASS_TEACHER)
def build_save_request(scenario):
    plan = create_plan(scenario.teacher)
    return {"path": f"/plans/{plan.id}", "json": build_plan_save(plan)}


@define_access("POST /plans/{plan_id}/publish", Target.RECORD, CLASS_TEACHER)
def build_publish_request(scenario):
    plan = create_published_plan(scenario.teacher)
    return {"path": f"/plans/{plan.id}/publish", "json": {"version": plan.version}}
