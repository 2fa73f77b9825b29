from uuid import UUID

from apiflask import APIBlueprint

from sunslate.assignments import access, student_work
from sunslate.assignments.progress import record_progress
from sunslate.assignments.schemas import (
    AssignmentProgressPage,
    DueActivityPage,
    Progress,
    ProgressReport,
    StudentAssignment,
)
from sunslate.schemas import PageQuery
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role

blueprint = APIBlueprint("student_work", __name__)


@blueprint.get("/assignments/<uuid:assignment_id>")
@blueprint.output(StudentAssignment)
def read_assignment(assignment_id: UUID) -> StudentAssignment:
    student = get_current_membership()
    assignment = access.get_student_assignment(student, assignment_id)
    return student_work.build_student_assignment(student, assignment)


@blueprint.put("/assignments/<uuid:assignment_id>/activities/<uuid:activity_id>/progress")
@blueprint.input(ProgressReport, arg_name="report")
@blueprint.output(Progress)
def report_progress(assignment_id: UUID, activity_id: UUID, report: ProgressReport) -> Progress:
    student = get_current_membership()
    assignment = access.get_student_assignment(student, assignment_id)
    activity = access.get_published_activity(assignment, activity_id)
    return Progress.model_validate(record_progress(student, assignment, activity, report))


@blueprint.get("/due-activities")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(DueActivityPage)
def list_due_activities(query: PageQuery) -> DueActivityPage:
    student = get_current_membership()
    require_role(student, Role.STUDENT)
    return student_work.list_due_activities(student, query)


@blueprint.get("/classes/<uuid:class_id>/assignments")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(AssignmentProgressPage)
def list_class_assignments(class_id: UUID, query: PageQuery) -> AssignmentProgressPage:
    student = get_current_membership()
    school_class = access.get_attended_class(student, class_id)
    return student_work.list_class_assignments(student, school_class, query)
