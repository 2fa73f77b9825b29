"""One student's results and completion over time."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import joinedload

from sunslate.analytics.access import can_read_class_report
from sunslate.analytics.models import AssessmentRollup, StudentRollup
from sunslate.analytics.results import PERMILLE, select_results
from sunslate.analytics.schemas import AssessmentResult, StudentAssignmentRow, StudentReport
from sunslate.analytics.scope import ReportScope
from sunslate.analytics.standings import list_standings
from sunslate.analytics.summary import build_summary
from sunslate.analytics.totals import calculate_average, sum_rollups
from sunslate.assessments.models import Assessment
from sunslate.assignments.models import NEWEST_FIRST, Assignment
from sunslate.classes.models import Class, Enrolment
from sunslate.extensions import db
from sunslate.percentages import calculate_percentage
from sunslate.schools.models import Membership
from sunslate.submissions.models import Submission


def build_student_report(
    reader: Membership, student: Membership, scope: ReportScope
) -> StudentReport:
    [standing] = list_standings(scope, [student])
    class_ids = select(Enrolment.class_id).where(Enrolment.student_id == student.id)
    classes = db.session.scalars(
        select(Class)
        .where(Class.id.in_(class_ids), can_read_class_report(reader))
        .order_by(Class.archived_at.desc().nulls_first(), Class.subject, Class.code)
    ).all()
    return StudentReport(
        standing=standing,
        classes=classes,
        summary=build_summary(StudentRollup, scope, StudentRollup.student_id == student.id),
        assignments=list_assignment_rows(student, scope),
    )


def list_assignment_rows(student: Membership, scope: ReportScope) -> list[StudentAssignmentRow]:
    totals = sum_rollups(
        StudentRollup,
        StudentRollup.assignment_id,
        scope.match_rollups(StudentRollup),
        StudentRollup.student_id == student.id,
    )
    assignments = db.session.scalars(
        select(Assignment)
        .where(Assignment.id.in_(totals))
        .options(joinedload(Assignment.plan), joinedload(Assignment.school_class))
        .order_by(*NEWEST_FIRST)
    )
    results = find_results(student, totals.keys())
    return [
        StudentAssignmentRow(
            assignment=assignment,
            school_class=assignment.school_class,
            performance=totals[assignment.id],
            results=results[assignment.id],
        )
        for assignment in assignments
    ]


def find_results(
    student: Membership, assignment_ids: Collection[UUID]
) -> defaultdict[UUID, list[AssessmentResult]]:
    results = select_results(Assignment.id.in_(assignment_ids), Submission.student_id == student.id)
    is_rollup_of_result = and_(
        AssessmentRollup.assignment_id == results.c.assignment_id,
        AssessmentRollup.assessment_id == results.c.assessment_id,
    )
    rows = db.session.execute(
        select(AssessmentRollup, Assessment.title, results.c.id, results.c.permille)
        .join(results, is_rollup_of_result)
        .join(Assessment, Assessment.id == results.c.assessment_id)
        .order_by(Assessment.title)
    )
    results_by_assignment = defaultdict(list)
    for rollup, title, submission_id, permille in rows:
        class_average = calculate_average(rollup.result_permille_sum, rollup.result_count)
        results_by_assignment[rollup.assignment_id].append(
            AssessmentResult(
                submission_id=submission_id,
                title=title,
                percent=calculate_percentage(permille, PERMILLE),
                class_average_percent=class_average,
            )
        )
    return results_by_assignment
