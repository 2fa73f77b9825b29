"""Each student's figures within a scope, with the reasons for which they are at risk."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, exists, func, select

from sunslate.analytics.margins import is_work_due
from sunslate.analytics.models import StudentRollup
from sunslate.analytics.risk import find_risk_reasons
from sunslate.analytics.schemas import StudentStanding
from sunslate.analytics.scope import ReportScope
from sunslate.analytics.totals import Totals, sum_rollups
from sunslate.assessments.models import Assessment
from sunslate.assignments.assessment_models import AssessmentOverride
from sunslate.assignments.assessment_windows import (
    STUDENT_CLOSES_AT,
    is_override_of,
    join_assigned_assessments,
)
from sunslate.assignments.models import Assignment
from sunslate.classes.models import Enrolment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.plans.models import Activity
from sunslate.schools.models import Membership
from sunslate.submissions.models import Submission


def list_standings(scope: ReportScope, students: Sequence[Membership]) -> list[StudentStanding]:
    student_ids = [student.id for student in students]
    is_selected = and_(
        scope.match_rollups(StudentRollup), StudentRollup.student_id.in_(student_ids)
    )
    totals = sum_rollups(StudentRollup, StudentRollup.student_id, is_selected)
    due_totals = sum_rollups(StudentRollup, StudentRollup.student_id, is_selected, is_work_due())
    risk_reasons = find_risk_reasons(scope, student_ids)
    missed_counts = count_missed_assessments(scope, student_ids)
    return [
        StudentStanding(
            student=student,
            performance=totals.get(student.id, Totals()),
            due_completion_percent=due_totals.get(student.id, Totals()).completion_percent,
            missed_assessment_count=missed_counts.get(student.id, 0),
            risk_reasons=risk_reasons.get(student.id, []),
        )
        for student in students
    ]


def count_missed_assessments(scope: ReportScope, student_ids: Sequence[UUID]) -> dict[UUID, int]:
    """Count the assessments that have closed for each student without an attempt of theirs."""
    has_attempt = exists().where(
        Submission.assignment_id == Assignment.id,
        Submission.assessment_id == Assessment.id,
        Submission.student_id == Enrolment.student_id,
    )
    rows = db.session.execute(
        join_assigned_assessments(select(Enrolment.student_id, func.count()))
        .join(Enrolment, Enrolment.class_id == Assignment.class_id)
        .outerjoin(AssessmentOverride, is_override_of(Enrolment.student_id))
        .where(
            Assignment.class_id.in_(scope.select_class_ids()),
            Assignment.start_date.between(scope.date_range.start_date, scope.date_range.end_date),
            Enrolment.student_id.in_(student_ids),
            Enrolment.unenrolled_at.is_(None),
            Activity.removed_at.is_(None),
            STUDENT_CLOSES_AT.between(Enrolment.enrolled_at, get_current_time()),
            ~has_attempt,
        )
        .group_by(Enrolment.student_id)
    )
    return dict(rows.all())
