"""Released results, as their student sees them."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from sunslate.assessments.models import Question
from sunslate.assignments.models import Assignment
from sunslate.clock import get_current_time
from sunslate.errors import ForbiddenError
from sunslate.extensions import db
from sunslate.notifications.models import NotificationKind
from sunslate.notifications.service import notify_memberships
from sunslate.schemas import PageQuery
from sunslate.schools.models import Membership
from sunslate.submissions.access import is_result_of
from sunslate.submissions.answer_keys import calculate_reveal_times, record_reveal
from sunslate.submissions.models import Answer, Submission, SubmissionStatus
from sunslate.submissions.schemas import GradedAnswer, Result, ResultPage, ResultSummary


def select_results(student: Membership) -> Select[Submission]:
    return (
        select(Submission)
        .where(is_result_of(student))
        .options(
            joinedload(Submission.assessment),
            joinedload(Submission.assignment).joinedload(Assignment.school_class),
        )
    )


def list_results(student: Membership, query: PageQuery) -> ResultPage:
    statement = select_results(student).order_by(Submission.released_at.desc(), Submission.id)
    rows = db.session.scalars(query.limit_statement(statement)).all()
    submissions, next_offset = query.split_rows(rows)
    return ResultPage(items=submissions, next_offset=next_offset)


def build_result(submission: Submission) -> Result:
    if submission.status is not SubmissionStatus.RELEASED:
        raise ForbiddenError(f"Submission {submission.id} is not released", "result_not_released")
    reveal_time = calculate_reveal_times([submission.assessment]).get(submission.assessment_id)
    is_revealed = reveal_time is not None and reveal_time <= get_current_time()
    if reveal_time and is_revealed:
        record_reveal(submission.assessment, reveal_time)
    return Result(
        **dict(ResultSummary.model_validate(submission)),
        answers=submission.counted_values,
        items=[
            build_graded_answer(question, answer, has_answer_key=is_revealed)
            for question, answer in submission.list_question_answers()
        ],
        answers_visible_at=None if is_revealed else reveal_time,
    )


def build_graded_answer(
    question: Question, answer: Answer, *, has_answer_key: bool
) -> GradedAnswer:
    return GradedAnswer(
        question=question,
        answer_key=question if has_answer_key else None,
        value=answer.counted_value,
        points=answer.points,
        comment=answer.comment,
    )


def notify_students(kind: NotificationKind, submissions: Iterable[Submission]) -> None:
    """Send one notification per student and assessment."""
    groups: dict[tuple[UUID, str, str], dict[UUID, UUID]] = defaultdict(dict)
    for submission in submissions:
        group_key = submission.assessment_id, submission.title, submission.school_class.name
        groups[group_key][submission.student_id] = submission.id
    for (_, title, class_name), submission_ids in groups.items():
        notify_memberships(kind, submission_ids, subject_title=title, source_name=class_name)
