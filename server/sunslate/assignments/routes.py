from uuid import UUID

from apiflask import APIBlueprint

from sunslate.assignments import access, class_reports, service, student_work
from sunslate.assignments.assignment_report import build_assignment_report
from sunslate.assignments.schemas import (
    AssignablePlanPage,
    AssignablePlanQuery,
    AssignmentCreation,
    AssignmentDates,
    AssignmentList,
    AssignmentReport,
    AssignmentSummary,
    ClassCompletion,
    ClassOverviewList,
    DueActivityPage,
)
from sunslate.classes.access import get_taught_class
from sunslate.plans.access import get_own_plan
from sunslate.schemas import PageQuery
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role

blueprint = APIBlueprint("assignments", __name__)


@blueprint.post("/assignments")
@blueprint.input(AssignmentCreation, arg_name="creation")
@blueprint.output(AssignmentList, status_code=201)
def assign_plan(creation: AssignmentCreation) -> AssignmentList:
    return AssignmentList(items=service.assign_plan(get_current_membership(), creation))


@blueprint.put("/assignments/<uuid:assignment_id>/dates")
@blueprint.input(AssignmentDates, arg_name="dates")
@blueprint.output(AssignmentSummary)
def change_assignment_dates(assignment_id: UUID, dates: AssignmentDates) -> AssignmentSummary:
    assignment = access.get_taught_assignment(get_current_membership(), assignment_id)
    service.change_dates(assignment, dates)
    return AssignmentSummary.model_validate(assignment)


@blueprint.get("/assignments/<uuid:assignment_id>/report")
@blueprint.output(AssignmentReport)
def read_assignment_report(assignment_id: UUID) -> AssignmentReport:
    assignment = access.get_taught_assignment(get_current_membership(), assignment_id)
    return build_assignment_report(assignment)


@blueprint.get("/plans/<uuid:plan_id>/assignments")
@blueprint.output(AssignmentList)
def list_plan_assignments(plan_id: UUID) -> AssignmentList:
    """List the plan's assignments to the teacher's own classes."""
    teacher = get_current_membership()
    plan = get_own_plan(teacher, plan_id)
    return AssignmentList(items=service.list_plan_assignments(teacher, plan))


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


@blueprint.get("/classes/<uuid:class_id>/assignable-plans")
@blueprint.input(AssignablePlanQuery, location="query", arg_name="query")
@blueprint.output(AssignablePlanPage)
def list_assignable_plans(class_id: UUID, query: AssignablePlanQuery) -> AssignablePlanPage:
    teacher = get_current_membership()
    return service.list_assignable_plans(teacher, get_taught_class(teacher, class_id), query)


@blueprint.get("/classes/<uuid:class_id>/students/<uuid:student_id>/due-activities")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(DueActivityPage)
def list_student_due_activities(
    class_id: UUID, student_id: UUID, query: PageQuery
) -> DueActivityPage:
    school_class = get_taught_class(get_current_membership(), class_id)
    student = access.get_enrolled_student(school_class, student_id)
    return student_work.list_due_activities(student, query, school_class)
