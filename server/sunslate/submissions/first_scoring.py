"""Scores attempts as they end, with two statements for any number of attempts."""

from collections.abc import Sequence
from functools import cache

from sqlalchemy import Executable, Uuid, any_, bindparam, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from sunslate.assessments.grading import grade_answer
from sunslate.extensions import db
from sunslate.orm import bind_rows
from sunslate.submissions.models import Answer, Submission
from sunslate.submissions.scoring import AnswerScore, update_totals

IS_SELECTED = Answer.submission_id == any_(bindparam("submission_ids", type_=ARRAY(Uuid)))


@cache
def select_values() -> Executable:
    return select(Answer.submission_id, Answer.question_id, Answer.value).where(IS_SELECTED)


@cache
def build_points_update() -> Executable:
    grade = bind_rows("grades", Answer.submission_id, Answer.question_id, Answer.points).c
    return (
        update(Answer)
        .where(IS_SELECTED)
        .filter_by(submission_id=grade.submission_id, question_id=grade.question_id)
        .values(points=grade.points)
    )


def score_new_submissions(submissions: Sequence[Submission]) -> None:
    """Grade `submissions`, which have no late answer, no teacher's points and no loaded answers."""
    connection = db.session.connection()
    selection = {"submission_ids": [submission.id for submission in submissions]}
    rows = connection.execute(select_values(), selection).all()
    values = {(submission_id, question_id): value for submission_id, question_id, value in rows}
    grades = []
    for submission in submissions:
        scores = []
        for question in submission.assessment.questions:
            points = grade_answer(question, values[submission.id, question.id])
            scores.append(AnswerScore(points, is_manually_graded=False))
            if points is not None:
                key = {"submission_id": submission.id, "question_id": question.id}
                grades.append({**key, "points": str(points)})
        update_totals(submission, scores)
    connection.execute(build_points_update(), {**selection, "grades": grades})
