from sunslate.schools.models import Role
from tests.access.scenario import CLASS_TEACHER, Target, define_access, select_actors
from tests.support.factories import create_membership, create_plan, create_published_plan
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


@define_access("PUT /plans/{plan_id}/library", Target.RECORD, CLASS_TEACHER)
def build_library_request(scenario):
    plan = create_published_plan(scenario.teacher)
    return {"path": f"/plans/{plan.id}/library", "json": {"isInLibrary": True}}


@define_access("POST /plans/{plan_id}/duplicate", Target.RECORD, CLASS_TEACHER)
def build_duplicate_request(scenario):
    plan = create_published_plan(scenario.teacher)
    return {"path": f"/plans/{plan.id}/duplicate", "json": {"title": "Fractions (copy)"}}


@define_access("POST /plans/{plan_id}/restore", Target.RECORD, CLASS_TEACHER)
def build_restore_request(scenario):
    return {"path": f"/plans/{create_plan(scenario.teacher).id}/restore"}


@define_access("GET /plans/{plan_id}/shares", Target.RECORD, CLASS_TEACHER)
def build_share_list_request(scenario):
    return {"path": f"/plans/{create_plan(scenario.teacher).id}/shares"}


@define_access("PATCH /plans/{plan_id}/shares", Target.RECORD, CLASS_TEACHER)
def build_share_update_request(scenario):
    recipient = create_membership(scenario.school, Role.TEACHER)
    changes = [{"toId": str(recipient.id), "permission": "view"}]
    return {**build_share_list_request(scenario), "json": {"changes": changes}}


@define_access("GET /colleagues", Target.OWN_DATA, select_actors(Role.TEACHER))
def build_colleague_list_request(_scenario):
    return {"path": "/colleagues"}


@define_access("POST /plans/{plan_id}/validate", Target.RECORD, CLASS_TEACHER)
def build_validate_request(scenario):
    return {"path": f"/plans/{create_published_plan(scenario.teacher).id}/validate"}
