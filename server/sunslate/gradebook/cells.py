"""What the gradebook shows for one student's attempts at one assessment."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Float, Text, case, cast, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from sunslate.assignments.assessment_models import AssessmentOverride
from sunslate.assignments.models import Assignment
from sunslate.classes.models import Class
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.gradebook.grading_queue import NEEDS_GRADING
from sunslate.gradebook.schemas import CellState, GradebookCell, GradebookColumn, OverrideDetail
from sunslate.percentages import calculate_percentage
from sunslate.submissions.models import Submission, SubmissionStatus

# A student id and an assessment id. They are text, since thousands of `UUID`s are slow to parse
# and hash. A class has at most one assignment of an assessment.
CellKey = tuple[str, str]

IS_RELEASED = Submission.status == SubmissionStatus.RELEASED
PERCENT = cast(
    func.round(100 * Submission.total_score / func.nullif(Submission.max_score, 0), 1), Float
)


def load_attempted_cells(school_class: Class) -> dict[CellKey, GradebookCell]:
    """Show the attempt to grade, or else the first unreleased one, or else the highest."""
    key_columns = (Submission.student_id, Submission.assessment_id)
    rows = db.session.execute(
        select(
            cast(Submission.student_id, Text),
            cast(Submission.assessment_id, Text),
            cast(Submission.status, Text),
            cast(Submission.id, Text),
            case((IS_RELEASED | (Submission.status == SubmissionStatus.GRADED), PERCENT)),
            func.max(PERCENT).filter(IS_RELEASED).over(partition_by=key_columns),
            Submission.is_late,
            Submission.has_unseen_answers,
        )
        .join(Submission.assignment)
        .where(Assignment.class_id == school_class.id)
        .ext(distinct_on(*key_columns))
        .order_by(
            *key_columns,
            NEEDS_GRADING.desc(),
            IS_RELEASED,
            case((IS_RELEASED, PERCENT)).desc(),
            Submission.attempt,
        )
    ).all()
    return {
        (student_id, assessment_id): GradebookCell(
            CellState(status), submission_id, percent, result_percent, is_late, has_unseen_answers
        )
        for (
            student_id,
            assessment_id,
            status,
            submission_id,
            percent,
            result_percent,
            is_late,
            has_unseen_answers,
        ) in rows
    }


def load_overrides(school_class: Class) -> dict[CellKey, OverrideDetail]:
    overrides = db.session.scalars(
        select(AssessmentOverride).join(Assignment).where(Assignment.class_id == school_class.id)
    )
    return {
        (str(item.student_id), str(item.assessment_id)): OverrideDetail.model_validate(item)
        for item in overrides
    }


def get_empty_state(
    column: GradebookColumn, override: OverrideDetail | None, enrolled_at: datetime | None
) -> CellState:
    closes_at = column.closes_at
    if override and override.closes_at:
        closes_at = max(closes_at, override.closes_at)
    if column.is_removed or enrolled_at is None or enrolled_at > closes_at:
        return CellState.NOT_REQUIRED
    return CellState.MISSING if closes_at <= get_current_time() else CellState.NOT_STARTED


def calculate_average(cells: Sequence[GradebookCell]) -> float | None:
    """Return the mean of the results of `cells`, or None without any."""
    permilles = [
        round(cell.result_percent * 10) for cell in cells if cell.result_percent is not None
    ]
    return calculate_percentage(sum(permilles), 1000 * len(permilles))
