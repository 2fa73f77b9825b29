from sunslate.schools.models import Role
from tests.access.scenario import CLASS_STUDENT, CLASS_TEACHER, Target, define_access, select_actors
from tests.support.factories import create_assignment, create_published_plan
from tests.support.requests import build_assignment_creation, build_progress_path


def assign_new_plan(scenario):
    return create_assignment(create_published_plan(scenario.teacher), scenario.school_class)


@define_access("POST /assignments", Target.RECORD, CLASS_TEACHER)
def build_assign_request(scenario):
    plan = create_published_plan(scenario.teacher)
    return {"path": "/assignments", "json": build_assignment_creation(plan, scenario.school_class)}


@define_access("GET /assignments/{assignment_id}", Target.RECORD, CLASS_STUDENT)
def build_read_request(scenario):
    return {"path": f"/assignments/{assign_new_plan(scenario).id}"}


@define_access(
    "PUT /assignments/{assignment_id}/activities/{activity_id}/progress",
    Target.RECORD,
    CLASS_STUDENT,
)
def build_progress_request(scenario):
    assignment = assign_new_plan(scenario)
    return {"path": build_progress_path(assignment, assignment.plan.activities[0]), "json": {}}


@define_access("GET /due-activities", Target.OWN_DATA, select_actors(Role.STUDENT))
def build_due_activities_request(scenario):
    assign_new_plan(scenario)
    return {"path": "/due-activities"}


@define_access("GET /classes", Target.OWN_DATA, select_actors(Role.TEACHER, Role.STUDENT))
def build_class_list_request(_scenario):
    return {"path": "/classes"}


@define_access("GET /classes/{class_id}/completion", Target.RECORD, CLASS_TEACHER)
def build_completion_request(scenario):
    return {"path": f"/classes/{scenario.school_class.id}/completion"}
