from uuid import UUID

from apiflask import APIBlueprint

from sunslate.analytics import access, dashboard, parameters, schemas, teacher_usage
from sunslate.analytics.class_report import build_class_report
from sunslate.analytics.labels import list_filter_options
from sunslate.analytics.planner import configure_planner
from sunslate.analytics.questions import list_result_accuracy
from sunslate.analytics.risk import build_at_risk_counts
from sunslate.analytics.rollups import rebuild_rollups
from sunslate.analytics.student_report import build_student_report
from sunslate.schools.access import get_current_membership
from sunslate.transactions import commit_transaction

blueprint = APIBlueprint("analytics", __name__, url_prefix="/analytics", cli_group="analytics")
blueprint.before_request(configure_planner)


@blueprint.cli.command("rebuild-rollups")
def run_rollup_rebuild() -> None:
    """Recompute all rollups from their source tables."""
    rebuild_rollups()
    commit_transaction()


@blueprint.get("/filters")
@blueprint.input(parameters.FilterOptionsQuery, location="query", arg_name="query")
@blueprint.output(schemas.FilterOptions)
def read_filter_options(query: parameters.FilterOptionsQuery) -> schemas.FilterOptions:
    schools = access.list_dashboard_schools(get_current_membership(), query.school_id)
    return list_filter_options(schools)


@blueprint.get("/performance")
@blueprint.input(parameters.DashboardQuery, location="query", arg_name="query")
@blueprint.output(schemas.PerformanceDashboard)
def read_performance(query: parameters.DashboardQuery) -> schemas.PerformanceDashboard:
    return dashboard.build_dashboard(access.get_dashboard_scope(get_current_membership(), query))


@blueprint.get("/at-risk")
@blueprint.input(parameters.DashboardQuery, location="query", arg_name="query")
@blueprint.output(schemas.AtRiskCounts)
def read_at_risk_counts(query: parameters.DashboardQuery) -> schemas.AtRiskCounts:
    """This reads a rollup row per student, so the dashboard does not wait for it."""
    return build_at_risk_counts(access.get_dashboard_scope(get_current_membership(), query))


@blueprint.get("/usage")
@blueprint.input(parameters.DashboardQuery, location="query", arg_name="query")
@blueprint.output(schemas.UsageSummary)
def read_usage_summary(query: parameters.DashboardQuery) -> schemas.UsageSummary:
    scope = access.get_dashboard_scope(get_current_membership(), query)
    return teacher_usage.build_usage_summary(scope, query)


@blueprint.get("/teachers")
@blueprint.input(parameters.TeacherPageQuery, location="query", arg_name="query")
@blueprint.output(schemas.TeacherUsagePage)
def list_teacher_usage(query: parameters.TeacherPageQuery) -> schemas.TeacherUsagePage:
    scope = access.get_dashboard_scope(get_current_membership(), query)
    return teacher_usage.build_teacher_usage_page(scope, query)


@blueprint.get("/classes/<uuid:class_id>")
@blueprint.input(parameters.DateRangeQuery, location="query", arg_name="query")
@blueprint.output(schemas.ClassReport)
def read_class_report(class_id: UUID, query: parameters.DateRangeQuery) -> schemas.ClassReport:
    return build_class_report(*access.get_class_scope(get_current_membership(), class_id, query))


@blueprint.get("/assignments/<uuid:assignment_id>/assessments/<uuid:assessment_id>/questions")
@blueprint.output(schemas.QuestionAccuracyList)
def list_questions(assignment_id: UUID, assessment_id: UUID) -> schemas.QuestionAccuracyList:
    assignment = access.get_reported_assignment(get_current_membership(), assignment_id)
    return schemas.QuestionAccuracyList(items=list_result_accuracy(assignment, assessment_id))


@blueprint.get("/students/<uuid:student_id>")
@blueprint.input(parameters.StudentReportQuery, location="query", arg_name="query")
@blueprint.output(schemas.StudentReport)
def read_student_report(
    student_id: UUID, query: parameters.StudentReportQuery
) -> schemas.StudentReport:
    reader = get_current_membership()
    return build_student_report(reader, *access.get_student_scope(reader, student_id, query))
