from uuid import UUID

from apiflask import APIBlueprint

from sunslate.assignments import access, class_reports, service, student_work
from sunslate.assignments.progress import record_progress
from sunslate.assignments.schemas import (
    AssignmentCreation,
    AssignmentList,
    ClassCompletion,
    ClassOverviewList,
    DueActivityPage,
    Progress,
    ProgressReport,
    StudentAssignment,
)
from sunslate.classes.access import get_taught_class
from sunslate.schemas import PageQuery
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role

blueprint = APIBlueprint("assignments", __name__)


@blueprint.post("/assignments")
@blueprint.input(AssignmentCreation, arg_name="creation")
@blueprint.output(AssignmentList, status_code=201)
def assign_plan(creation: AssignmentCreation) -> AssignmentList:
    return AssignmentList(items=service.assign_plan(get_current_membership(), creation))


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


@blueprint.get("/classes")
@blueprint.output(ClassOverviewList)
def list_classes() -> ClassOverviewList:
    """List the active classes that the membership teaches or attends."""
    membership = get_current_membership()
    require_role(membership, Role.TEACHER, Role.STUDENT)
    return ClassOverviewList(items=class_reports.list_class_overviews(membership))


@blueprint.get("/classes/<uuid:class_id>/completion")
@blueprint.output(ClassCompletion)
def read_class_completion(class_id: UUID) -> ClassCompletion:
    school_class = get_taught_class(get_current_membership(), class_id)
    return class_reports.build_class_completion(school_class)
