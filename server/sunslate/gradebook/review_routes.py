from uuid import UUID

from apiflask import APIBlueprint

from sunslate.gradebook import release, review
from sunslate.gradebook.access import get_late_answer, lock_taught_submission
from sunslate.gradebook.schemas import (
    GradeSave,
    LateAnswerDecision,
    SubmissionReview,
    SubmissionVersion,
)
from sunslate.http import NO_CONTENT
from sunslate.schools.access import get_current_membership
from sunslate.submissions.ending import end_attempt_if_expired

blueprint = APIBlueprint("reviews", __name__, url_prefix="/submissions/<uuid:submission_id>")


@blueprint.get("/review")
@blueprint.output(SubmissionReview)
def read_review(submission_id: UUID) -> SubmissionReview:
    teacher = get_current_membership()
    submission = lock_taught_submission(teacher, submission_id)
    end_attempt_if_expired(submission)
    return review.build_review(teacher, submission)


@blueprint.put("/review")
@blueprint.input(GradeSave, arg_name="save")
@blueprint.output(SubmissionReview)
def save_grades(submission_id: UUID, save: GradeSave) -> SubmissionReview:
    teacher = get_current_membership()
    submission = lock_taught_submission(teacher, submission_id)
    review.save_grades(teacher, submission, save)
    return review.build_review(teacher, submission)


@blueprint.post("/seen")
@blueprint.input(SubmissionVersion, arg_name="seen")
@blueprint.output({}, status_code=204)
def mark_answers_seen(submission_id: UUID, seen: SubmissionVersion) -> str:
    submission = lock_taught_submission(get_current_membership(), submission_id)
    review.mark_answers_seen(submission, seen.version)
    return NO_CONTENT


@blueprint.put("/late-answers/<uuid:late_answer_id>")
@blueprint.input(LateAnswerDecision, arg_name="decision")
@blueprint.output(SubmissionReview)
def decide_late_answer(
    submission_id: UUID, late_answer_id: UUID, decision: LateAnswerDecision
) -> SubmissionReview:
    teacher = get_current_membership()
    submission = lock_taught_submission(teacher, submission_id)
    late_answer = get_late_answer(submission, late_answer_id)
    review.decide_late_answer(submission, late_answer, decision.is_counted)
    return review.build_review(teacher, submission)


@blueprint.post("/release")
@blueprint.input(SubmissionVersion, arg_name="reviewed")
@blueprint.output(SubmissionReview)
def release_result(submission_id: UUID, reviewed: SubmissionVersion) -> SubmissionReview:
    teacher = get_current_membership()
    submission = lock_taught_submission(teacher, submission_id)
    release.release_result(teacher, submission, reviewed.version)
    return review.build_review(teacher, submission)
