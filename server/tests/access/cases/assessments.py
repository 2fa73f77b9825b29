from uuid import uuid4

from sunslate.clock import get_current_time
from sunslate.plans.models import PlanStatus
from sunslate.schools.models import Role
from sunslate.submissions.models import LateAnswer, LateAnswerStatus, SubmissionStatus
from tests.access.scenario import CLASS_STUDENT, CLASS_TEACHER, Target, define_access, select_actors
from tests.support.assessment_factories import create_assessment, create_submission
from tests.support.assessment_requests import (
    build_assessment_path,
    build_assessment_save,
    build_attempt_start,
    build_window,
)
from tests.support.factories import create_assignment, create_plan, save_record

ANSWER = {"value": ["a"], "revision": 1}
ASSIGNED_ROUTE = "/assignments/{assignment_id}/assessments/{assessment_id}"
SCORING_ROUTE = "/assessments/{assessment_id}/questions/{question_id}/scoring"


def assign_new_assessment(scenario):
    plan = create_plan(scenario.teacher, status=PlanStatus.PUBLISHED)
    return create_assignment(plan, scenario.school_class), create_assessment(plan)


def submit_new_assessment(scenario, **overrides):
    return create_submission(*assign_new_assessment(scenario), scenario.student, **overrides)


def define_submission_access(method, suffix, allowed, body=None):
    @define_access(f"{method} /submissions/{{submission_id}}{suffix}", Target.RECORD, allowed)
    def build_request(scenario):
        return {"path": f"/submissions/{submit_new_assessment(scenario).id}{suffix}", "json": body}


def define_answer_access(method, suffix, allowed, answer, **fields):
    @define_access(f"{method} /submissions/{{submission_id}}{suffix}", Target.RECORD, allowed)
    def build_request(scenario):
        submission = submit_new_assessment(scenario, status=SubmissionStatus.GRADED)
        answers = [{"questionId": str(submission.answers[0].question_id), **answer}]
        return {
            "path": f"/submissions/{submission.id}{suffix}",
            "json": {"answers": answers, **fields},
        }


def define_scoring_access(method, suffix):
    @define_access(f"{method} {SCORING_ROUTE}{suffix}", Target.RECORD, CLASS_TEACHER)
    def build_request(scenario):
        question = create_assessment(create_plan(scenario.teacher)).questions[0]
        path = SCORING_ROUTE.format(assessment_id=question.assessment_id, question_id=question.id)
        return {"path": path + suffix, "json": {"correct": ["a"], "points": 1}}


define_submission_access("GET", "", CLASS_STUDENT)
define_submission_access("GET", "/result", CLASS_STUDENT)
define_submission_access("GET", "/review", CLASS_TEACHER)
define_submission_access("POST", "/seen", CLASS_TEACHER, {"version": 1})
define_submission_access("POST", "/release", CLASS_TEACHER, {"version": 1})
define_answer_access("PUT", "/answers", CLASS_STUDENT, ANSWER)
define_answer_access("POST", "/submit", CLASS_STUDENT, ANSWER)
define_answer_access("PUT", "/review", CLASS_TEACHER, {"points": 1}, version=1, feedback="")
define_scoring_access("POST", "/preview")
define_scoring_access("PUT", "")


@define_access(
    "PUT /submissions/{submission_id}/late-answers/{late_answer_id}", Target.RECORD, CLASS_TEACHER
)
def build_late_answer_request(scenario):
    submission = submit_new_assessment(scenario)
    columns = {
        "submission_id": submission.id,
        "question_id": submission.answers[0].question_id,
        "value": ["b"],
        "revision": 1,
        "received_at": get_current_time(),
        "status": LateAnswerStatus.PENDING,
    }
    return {
        "path": f"/submissions/{submission.id}/late-answers/{save_record(LateAnswer, columns).id}",
        "json": {"isCounted": True},
    }


@define_access("GET /plans/{plan_id}/assessments", Target.RECORD, CLASS_TEACHER)
def build_plan_assessments_request(scenario):
    return {"path": f"/plans/{create_plan(scenario.teacher).id}/assessments"}


@define_access("GET /assessments/{assessment_id}", Target.RECORD, CLASS_TEACHER)
@define_access("PUT /assessments/{assessment_id}", Target.RECORD, CLASS_TEACHER)
def build_assessment_request(scenario):
    assessment = create_assessment(create_plan(scenario.teacher))
    return {"path": f"/assessments/{assessment.id}", "json": build_assessment_save(assessment)}


@define_access(f"GET {ASSIGNED_ROUTE}", Target.RECORD, CLASS_STUDENT)
def build_overview_request(scenario):
    return {"path": build_assessment_path(*assign_new_assessment(scenario))}


@define_access(f"PUT {ASSIGNED_ROUTE}/window", Target.RECORD, CLASS_TEACHER)
def build_window_request(scenario):
    path = build_assessment_path(*assign_new_assessment(scenario))
    return {"path": f"{path}/window", "json": build_window()}


@define_access(f"PUT {ASSIGNED_ROUTE}/overrides/{{student_id}}", Target.RECORD, CLASS_TEACHER)
def build_override_request(scenario):
    path = build_assessment_path(*assign_new_assessment(scenario))
    return {"path": f"{path}/overrides/{scenario.student.id}", "json": {"extraTimeMin": 5}}


@define_access("POST /submissions", Target.RECORD, CLASS_STUDENT)
def build_start_request(scenario):
    return {"path": "/submissions", "json": build_attempt_start(*assign_new_assessment(scenario))}


@define_access("GET /results", Target.OWN_DATA, select_actors(Role.STUDENT))
def build_results_request(scenario):
    submit_new_assessment(scenario)
    return {"path": "/results"}


@define_access("GET /grading-queue", Target.OWN_DATA, select_actors(Role.TEACHER))
def build_grading_queue_request(scenario):
    submit_new_assessment(scenario, status=SubmissionStatus.SUBMITTED)
    return {"path": "/grading-queue"}


@define_access("GET /classes/{class_id}/gradebook", Target.RECORD, CLASS_TEACHER)
def build_gradebook_request(scenario):
    return {"path": f"/classes/{scenario.school_class.id}/gradebook"}


@define_access("GET /classes/{class_id}/gradebook/export", Target.RECORD, CLASS_TEACHER)
def build_export_request(scenario):
    return {"path": f"/classes/{scenario.school_class.id}/gradebook/export"}


@define_access("POST /classes/{class_id}/gradebook/release", Target.RECORD, CLASS_TEACHER)
def build_release_all_request(scenario):
    return {
        "path": f"/classes/{scenario.school_class.id}/gradebook/release",
        "json": {"assessmentIds": [str(uuid4())]},
    }
