from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response
from flask_babel import force_locale

from sunslate.analytics import access, exports, parameters
from sunslate.analytics.planner import configure_planner
from sunslate.csv_export import build_csv_response
from sunslate.schools.access import get_current_membership
from sunslate.schools.models import Membership

blueprint = APIBlueprint("analytics_exports", __name__, url_prefix="/analytics")
blueprint.before_request(configure_planner)


def build_export(reader: Membership, name: str, rows: exports.Rows) -> Response:
    """Consume `rows` in the language of `reader`."""
    with force_locale(reader.language):
        return build_csv_response(f"{name}.csv", rows)


@blueprint.get("/performance.csv")
@blueprint.input(parameters.DashboardQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_performance(query: parameters.DashboardQuery) -> Response:
    reader = get_current_membership()
    scope = access.get_dashboard_scope(reader, query)
    return build_export(reader, "Student performance", exports.generate_comparison_rows(scope))


@blueprint.get("/teachers.csv")
@blueprint.input(parameters.TeacherQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_teacher_usage(query: parameters.TeacherQuery) -> Response:
    reader = get_current_membership()
    scope = access.get_dashboard_scope(reader, query)
    return build_export(reader, "Teacher usage", exports.generate_teacher_rows(scope, query))


@blueprint.get("/classes/<uuid:class_id>/students.csv")
@blueprint.input(parameters.DateRangeQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_class_students(class_id: UUID, query: parameters.DateRangeQuery) -> Response:
    reader = get_current_membership()
    school_class, scope = access.get_class_scope(reader, class_id, query)
    rows = exports.generate_student_rows(school_class, scope)
    return build_export(reader, f"{school_class.name} students", rows)


@blueprint.get("/classes/<uuid:class_id>/assessments.csv")
@blueprint.input(parameters.DateRangeQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_class_assessments(class_id: UUID, query: parameters.DateRangeQuery) -> Response:
    reader = get_current_membership()
    school_class, scope = access.get_class_scope(reader, class_id, query)
    rows = exports.generate_assessment_rows(scope)
    return build_export(reader, f"{school_class.name} quizzes", rows)


@blueprint.get("/assignments/<uuid:assignment_id>/assessments/<uuid:assessment_id>/questions.csv")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_questions(assignment_id: UUID, assessment_id: UUID) -> Response:
    reader = get_current_membership()
    assignment = access.get_reported_assignment(reader, assignment_id)
    rows = exports.generate_question_rows(assignment, assessment_id)
    return build_export(reader, f"{assignment.title} questions", rows)


@blueprint.get("/students/<uuid:student_id>/assignments.csv")
@blueprint.input(parameters.StudentReportQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_student_assignments(student_id: UUID, query: parameters.StudentReportQuery) -> Response:
    reader = get_current_membership()
    student, scope = access.get_student_scope(reader, student_id, query)
    return build_export(
        reader, student.display_name, exports.generate_assignment_rows(student, scope)
    )
