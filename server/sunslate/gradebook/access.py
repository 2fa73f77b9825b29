from uuid import UUID

from sunslate.assignments.models import Assignment
from sunslate.classes.access import is_class_teacher
from sunslate.errors import NotFoundError
from sunslate.schools.models import Membership
from sunslate.submissions.access import lock_submission
from sunslate.submissions.models import LateAnswer, Submission


def lock_taught_submission(membership: Membership, submission_id: UUID) -> Submission:
    is_taught = is_class_teacher(membership, Assignment.class_id)
    return lock_submission(membership, submission_id, is_taught)


def get_late_answer(submission: Submission, late_answer_id: UUID) -> LateAnswer:
    for answer in submission.answers:
        for late_answer in answer.late_answers:
            if late_answer.id == late_answer_id:
                return late_answer
    raise NotFoundError("LateAnswer not found")
