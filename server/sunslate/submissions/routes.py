from uuid import UUID

from apiflask import APIBlueprint

from sunslate.assessments.schemas import MAX_QUESTION_COUNT
from sunslate.auth.access import defer_authentication
from sunslate.http import NO_CONTENT, allow_request_size
from sunslate.schemas import PageQuery
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role
from sunslate.submissions import access, answers, results, service
from sunslate.submissions.answer_updates import try_update_running_attempt
from sunslate.submissions.ending import end_attempt_if_expired
from sunslate.submissions.rules import lock_attempt_rules
from sunslate.submissions.schemas import (
    MAX_ANSWER_LENGTH,
    AssessmentOverview,
    Attempt,
    AttemptSave,
    AttemptStart,
    Result,
    ResultPage,
    SubmissionSummary,
)
from sunslate.submissions.student_assessment import get_student_assessment

blueprint = APIBlueprint("submissions", __name__)

MAX_JSON_CHARACTER_BYTES = 6
MAX_SAVE_BYTES = MAX_QUESTION_COUNT * MAX_ANSWER_LENGTH * MAX_JSON_CHARACTER_BYTES


@blueprint.get("/assignments/<uuid:assignment_id>/assessments/<uuid:assessment_id>")
@blueprint.output(AssessmentOverview)
def read_assessment_overview(assignment_id: UUID, assessment_id: UUID) -> AssessmentOverview:
    student = get_current_membership()
    return service.build_overview(get_student_assessment(student, assignment_id, assessment_id))


@blueprint.post("/submissions")
@blueprint.input(AttemptStart, arg_name="start")
@blueprint.output(Attempt, status_code=201)
def start_attempt(start: AttemptStart) -> Attempt:
    """Start an attempt, or return the one in progress."""
    student = get_current_membership()
    lock_attempt_rules(start.assessment_id)
    target = get_student_assessment(student, start.assignment_id, start.assessment_id)
    return service.start_attempt(target)


@blueprint.get("/submissions/<uuid:submission_id>")
@blueprint.output(Attempt)
def read_attempt(submission_id: UUID) -> Attempt:
    submission = access.lock_own_submission(get_current_membership(), submission_id)
    end_attempt_if_expired(submission)
    return service.build_attempt(submission, submission.answers)


@blueprint.put("/submissions/<uuid:submission_id>/answers")
@defer_authentication
@allow_request_size(MAX_SAVE_BYTES)
@blueprint.input(AttemptSave, arg_name="save")
@blueprint.output({}, status_code=204)
def save_answers(submission_id: UUID, save: AttemptSave) -> str:
    if not try_update_running_attempt(submission_id, save):
        submission = access.lock_own_submission(get_current_membership(), submission_id)
        answers.save_attempt(submission, save)
    return NO_CONTENT


@blueprint.post("/submissions/<uuid:submission_id>/submit")
@allow_request_size(MAX_SAVE_BYTES)
@blueprint.input(AttemptSave, arg_name="save")
@blueprint.output(SubmissionSummary)
def submit_attempt(submission_id: UUID, save: AttemptSave) -> SubmissionSummary:
    submission = access.lock_own_submission(get_current_membership(), submission_id)
    answers.submit_attempt(submission, save)
    return SubmissionSummary.model_validate(submission)


@blueprint.get("/submissions/<uuid:submission_id>/result")
@blueprint.output(Result)
def read_result(submission_id: UUID) -> Result:
    return results.build_result(access.get_own_submission(get_current_membership(), submission_id))


@blueprint.get("/results")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ResultPage)
def list_results(query: PageQuery) -> ResultPage:
    student = get_current_membership()
    require_role(student, Role.STUDENT)
    return results.list_results(student, query)
