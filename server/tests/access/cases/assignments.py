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


@define_access("GET /classes/{class_id}/assignments", Target.RECORD, CLASS_STUDENT)
def build_class_assignments_request(scenario):
    assign_new_plan(scenario)
    return {"path": f"/classes/{scenario.school_class.id}/assignments"}


@define_access("GET /classes/{class_id}/assignable-plans", Target.RECORD, CLASS_TEACHER)
def build_assignable_plans_request(scenario):
    create_published_plan(scenario.teacher)
    return {"path": f"/classes/{scenario.school_class.id}/assignable-plans"}


@define_access(
    "GET /classes/{class_id}/students/{student_id}/due-activities", Target.RECORD, CLASS_TEACHER
)
def build_student_due_activities_request(scenario):
    class_path = f"/classes/{scenario.school_class.id}"
    return {"path": f"{class_path}/students/{scenario.student.id}/due-activities"}


@define_access("GET /assignments/{assignment_id}/report", Target.RECORD, CLASS_TEACHER)
def build_report_request(scenario):
    return {"path": f"/assignments/{assign_new_plan(scenario).id}/report"}


@define_access("PUT /assignments/{assignment_id}/dates", Target.RECORD, CLASS_TEACHER)
def build_dates_request(scenario):
    return {
        "path": f"/assignments/{assign_new_plan(scenario).id}/dates",
        "json": {"startDate": "2099-03-01", "dueAt": "2099-03-03T18:29:00Z"},
    }


@define_access("GET /plans/{plan_id}/assignments", Target.RECORD, CLASS_TEACHER)
def build_plan_assignments_request(scenario):
    return {"path": f"/plans/{assign_new_plan(scenario).plan_id}/assignments"}
