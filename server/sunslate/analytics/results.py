"""A result is the percentage of a student's highest released attempt."""

from sqlalchemy import ColumnElement, Integer, Subquery, cast, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from sunslate.assignments.models import Assignment
from sunslate.submissions.models import Submission, SubmissionStatus

PERMILLE = 1000


def select_highest_attempts(*conditions: ColumnElement[bool]) -> Subquery:
    """Select each student's highest attempt at each assessment, among those matching `conditions`.

    PostgreSQL rounds a numeric half up, so `permille` agrees with `calculate_percentage`.
    """
    key = (Submission.assignment_id, Submission.assessment_id, Submission.student_id)
    permille = cast(func.round(Submission.total_score * PERMILLE / Submission.max_score), Integer)
    return (
        select(Submission.id, *key, permille.label("permille"))
        .join(Assignment)
        .where(Submission.max_score > 0, *conditions)
        .ext(distinct_on(*key))
        .order_by(*key, permille.desc(), Submission.attempt)
        .subquery()
    )


def select_results(*conditions: ColumnElement[bool]) -> Subquery:
    return select_highest_attempts(Submission.status == SubmissionStatus.RELEASED, *conditions)
