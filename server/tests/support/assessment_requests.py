"""Drives an attempt through the API, as its student and its teacher."""

from datetime import timedelta
from itertools import count
from uuid import uuid4

from sunslate.clock import get_current_time


def format_time_from_now(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def build_assessment_path(assignment, assessment):
    return f"/assignments/{assignment.id}/assessments/{assessment.id}"


def build_attempt_start(assignment, assessment):
    return {"assignmentId": str(assignment.id), "assessmentId": str(assessment.id)}


def build_window(opens_in_hours=-1, closes_in_hours=1):
    return {
        "opensAt": format_time_from_now(hours=opens_in_hours),
        "closesAt": format_time_from_now(hours=closes_in_hours),
    }


def build_question_content(question, **overrides):
    return {
        "id": str(question.id or uuid4()),
        "type": question.type,
        "prompt": question.prompt,
        "options": question.options or [],
        "correct": question.answer_key or [],
        "points": float(question.points),
        **overrides,
    }


def build_assessment_save(assessment, **overrides):
    return {
        "version": assessment.version,
        "saveId": str(uuid4()),
        "timeLimitMin": assessment.time_limit_min,
        "attemptsAllowed": 1,
        "opensAt": None,
        "closesAt": None,
        "showAnswers": False,
        "questions": [build_question_content(question) for question in assessment.questions],
        **overrides,
    }


class AssessmentDriver:
    """An assigned assessment, with the clients of one student and of their teacher."""

    def __init__(self, assignment, assessment, student_client, teacher_client):
        self.assignment = assignment
        self.record = assessment
        self.student_client = student_client
        self.teacher_client = teacher_client
        self.id = str(assessment.id)
        self.path = build_assessment_path(assignment, assessment)
        self.gradebook_path = f"/classes/{assignment.class_id}/gradebook"
        self.start_body = build_attempt_start(assignment, assessment)

    def request_start(self):
        return self.student_client.post("/submissions", json=self.start_body)

    def start_attempt(self):
        return AttemptDriver(self, self.request_start().json)

    def submit_attempt(self, *values):
        attempt = self.start_attempt()
        attempt.submit_answers(*values)
        return attempt

    def release_attempt(self, *values):
        attempt = self.submit_attempt(*values)
        attempt.release_result()
        return attempt

    def read_overview(self):
        return self.student_client.get(self.path).json

    def save_override(self, student, **override):
        return self.teacher_client.put(f"{self.path}/overrides/{student.id}", json=override)

    def save_content(self, **overrides):
        save = build_assessment_save(self.record, **overrides)
        return self.teacher_client.put(f"/assessments/{self.id}", json=save)

    def release_all(self):
        body = {"assessmentIds": [self.id]}
        return self.teacher_client.post(f"{self.gradebook_path}/release", json=body).json

    def read_gradebook(self):
        return self.teacher_client.get(self.gradebook_path).json

    def read_cell(self):
        return self.read_gradebook()["rows"][0]["cells"][0]


class AttemptDriver:
    """Positional `values` and `points` belong to the questions in order."""

    def __init__(self, assessment, attempt):
        self.student_client = assessment.student_client
        self.teacher_client = assessment.teacher_client
        self.id = attempt["id"]
        self.path = f"/submissions/{self.id}"
        self.question_ids = [question["id"] for question in attempt["questions"]]
        self.revisions = count(1)

    def build_save(self, values, revision=None):
        revision = revision or next(self.revisions)
        return {
            "answers": [
                {"questionId": question_id, "value": [value], "revision": revision}
                for question_id, value in zip(self.question_ids, values, strict=False)
            ]
        }

    def save_answers(self, *values, revision=None):
        save = self.build_save(values, revision)
        return self.student_client.put(f"{self.path}/answers", json=save)

    def submit_answers(self, *values, revision=None):
        save = self.build_save(values, revision)
        return self.student_client.post(f"{self.path}/submit", json=save)

    def read_attempt(self):
        return self.student_client.get(self.path).json

    def read_result(self):
        return self.student_client.get(f"{self.path}/result").json

    def read_review(self):
        return self.teacher_client.get(f"{self.path}/review").json

    def mark_seen(self, version=None):
        body = {"version": version or self.read_review()["version"]}
        return self.teacher_client.post(f"{self.path}/seen", json=body)

    def save_grades(self, *points, comment="", **overrides):
        save = {
            "version": self.read_review()["version"],
            "feedback": "",
            "answers": [
                {"questionId": question_id, "points": item, "comment": comment}
                for question_id, item in zip(self.question_ids, points, strict=False)
            ],
            **overrides,
        }
        return self.teacher_client.put(f"{self.path}/review", json=save)

    def decide_late_answer(self, *, is_counted):
        late_answer = self.read_review()["items"][0]["lateAnswers"][-1]
        path = f"{self.path}/late-answers/{late_answer['id']}"
        return self.teacher_client.put(path, json={"isCounted": is_counted}).json

    def release_result(self, version=None):
        body = {"version": version or self.read_review()["version"]}
        return self.teacher_client.post(f"{self.path}/release", json=body)
