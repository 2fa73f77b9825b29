"""What the gradebook shows for one student's attempts at one assessment."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sunslate.assignments.assessment_models import AssessmentOverride
from sunslate.clock import get_current_time
from sunslate.gradebook.schemas import CellState, GradebookCell, GradebookColumn
from sunslate.percentages import calculate_percentage
from sunslate.submissions.models import SubmissionStatus


class AttemptRow(NamedTuple):
    """What a cell needs of a `Submission`. A year's gradebook has thousands of them."""

    id: UUID
    status: SubmissionStatus
    percent: float | None
    is_late: bool
    has_unseen_answers: bool


def build_cell(
    column: GradebookColumn,
    attempts: Sequence[AttemptRow],
    override: AssessmentOverride | None,
    enrolled_at: datetime | None,
) -> GradebookCell:
    result = find_result(attempts)
    shown = find_open_attempt(attempts) or result
    if shown is None:
        return GradebookCell(
            state=get_empty_state(column, override, enrolled_at), override=override
        )
    has_score = shown.status in (SubmissionStatus.GRADED, SubmissionStatus.RELEASED)
    return GradebookCell(
        state=shown.status,
        submission_id=shown.id,
        percent=shown.percent if has_score else None,
        result_percent=result.percent if result else None,
        is_late=shown.is_late,
        has_unseen_answers=shown.has_unseen_answers,
        override=override,
    )


def find_result(attempts: Sequence[AttemptRow]) -> AttemptRow | None:
    """Return the highest released attempt, which is the one that counts."""
    released = [attempt for attempt in attempts if attempt.status is SubmissionStatus.RELEASED]
    return max(released, key=lambda attempt: attempt.percent or 0, default=None)


def find_open_attempt(attempts: Sequence[AttemptRow]) -> AttemptRow | None:
    """Return the first attempt that waits to be graded, or else the first that is not released."""
    for attempt in attempts:
        if attempt.status is SubmissionStatus.SUBMITTED or attempt.has_unseen_answers:
            return attempt
    unreleased = (
        attempt for attempt in attempts if attempt.status is not SubmissionStatus.RELEASED
    )
    return next(unreleased, None)


def get_empty_state(
    column: GradebookColumn, override: AssessmentOverride | None, enrolled_at: datetime | None
) -> CellState:
    closes_at = column.closes_at
    if override and override.closes_at:
        closes_at = max(closes_at, override.closes_at)
    if column.is_removed or enrolled_at is None or enrolled_at > closes_at:
        return CellState.NOT_REQUIRED
    return CellState.MISSING if closes_at <= get_current_time() else CellState.NOT_STARTED


def calculate_average(cells: Sequence[GradebookCell]) -> float | None:
    """Return the mean of the results that `cells` show, or None without any."""
    percentages = [
        Decimal(str(cell.result_percent)) for cell in cells if cell.result_percent is not None
    ]
    return calculate_percentage(sum(percentages, Decimal(0)), 100 * len(percentages))
