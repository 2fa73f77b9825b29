"""One class: its assessments, their score distribution and its students."""

from sqlalchemy import select

from sunslate.analytics.models import AssessmentRollup, AssignmentRollup, StudentRollup
from sunslate.analytics.risk import build_at_risk_counts
from sunslate.analytics.schemas import AssessmentAverage, ClassReport, ClassStudentStanding
from sunslate.analytics.scope import ReportScope
from sunslate.analytics.standings import list_standings
from sunslate.analytics.summary import build_summary
from sunslate.analytics.totals import calculate_average
from sunslate.assessments.models import Assessment
from sunslate.classes.models import Class
from sunslate.classes.queries import select_student_ids
from sunslate.extensions import db
from sunslate.schools.models import Membership


def build_class_report(school_class: Class, scope: ReportScope) -> ClassReport:
    students = list_class_standings(school_class, scope)
    assessments = list_assessment_averages(scope)
    distributions = (assessment.distribution for assessment in assessments)
    return ClassReport(
        school_class=school_class,
        summary=build_summary(AssignmentRollup, scope),
        at_risk=build_at_risk_counts(scope),
        student_count=sum(student.is_enrolled for student in students),
        students=students,
        assessments=assessments,
        distribution=[sum(counts) for counts in zip(*distributions, strict=True)],
    )


def list_class_standings(school_class: Class, scope: ReportScope) -> list[ClassStudentStanding]:
    """List the current students, and the former ones who have results in the date range."""
    enrolled_ids = set(db.session.scalars(select_student_ids(school_class.id)))
    reported_ids = db.session.scalars(
        select(StudentRollup.student_id).where(scope.match_rollups(StudentRollup)).distinct()
    )
    students = db.session.scalars(
        select(Membership)
        .where(Membership.id.in_(enrolled_ids.union(reported_ids)))
        .order_by(Membership.display_name, Membership.id)
    ).all()
    return [
        ClassStudentStanding(**dict(standing), is_enrolled=standing.student.id in enrolled_ids)
        for standing in list_standings(scope, students)
    ]


def list_assessment_averages(scope: ReportScope) -> list[AssessmentAverage]:
    """List the assessments that have results, newest first."""
    rows = db.session.execute(
        select(AssessmentRollup, Assessment.title, AssignmentRollup.start_date)
        .join(Assessment, Assessment.id == AssessmentRollup.assessment_id)
        .join(AssignmentRollup, AssignmentRollup.assignment_id == AssessmentRollup.assignment_id)
        .where(scope.match_rollups(AssignmentRollup))
        .order_by(AssignmentRollup.start_date.desc(), Assessment.title, Assessment.id)
    )
    return [
        AssessmentAverage(
            assignment_id=rollup.assignment_id,
            assessment_id=rollup.assessment_id,
            title=title,
            start_date=start_date,
            result_count=rollup.result_count,
            average_percent=calculate_average(rollup.result_permille_sum, rollup.result_count),
            distribution=rollup.distribution,
        )
        for rollup, title, start_date in rows
    ]
