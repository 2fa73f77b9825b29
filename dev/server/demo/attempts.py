"""Demo attempts: released for past lessons, and waiting to be graded for the current one."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random
from typing import Any

from dev.server.demo.schools import DemoClass, is_demo_student
from sunslate.assessments.models import Assessment, QuestionType
from sunslate.assignments.models import ActivityProgress, Assignment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import Membership
from sunslate.submissions.models import (
    Answer,
    LateAnswer,
    LateAnswerStatus,
    Submission,
    SubmissionStatus,
)
from sunslate.submissions.scoring import score_submission

DEFAULT_ERROR_RATE = 0.2
ATTEMPT_DURATION = timedelta(minutes=10)
CURRENT_ATTEMPT_COUNT = 20
CURRENT_GRADED_COUNT = 8
FEEDBACK = ["", "", "Well reasoned.", "Show your working.", "Check the units."]
DEMO_STUDENT_FEEDBACK = "Clear and careful work. Add one more step to your last answer."


@dataclass
class AttemptFactory:
    random: Random
    assignment: Assignment
    assessment: Assessment
    definitions: list[dict[str, Any]]

    def create_attempts(self, demo_class: DemoClass) -> None:
        if self.assignment.due_at < get_current_time():
            self.create_results(demo_class)
        else:
            self.create_current_attempts(demo_class)

    def create_results(self, demo_class: DemoClass) -> None:
        for student in demo_class.students:
            if is_demo_student(student) or self.random.random() < demo_class.completion_rate:
                submission = self.submit_attempt(student)
                self.grade_attempt(submission, demo_class.teacher)
                submission.status = SubmissionStatus.RELEASED
                submission.released_at = self.assignment.due_at + timedelta(hours=15)

    def create_current_attempts(self, demo_class: DemoClass) -> None:
        classmates = [student for student in demo_class.students if not is_demo_student(student)]
        students = self.random.sample(classmates, CURRENT_ATTEMPT_COUNT)
        submissions = [self.submit_attempt(student) for student in students]
        for submission in submissions[:CURRENT_GRADED_COUNT]:
            self.grade_attempt(submission, demo_class.teacher)
        delay_last_answer(submissions[-1])

    def submit_attempt(self, student: Membership) -> Submission:
        latest_time = min(get_current_time(), self.assignment.due_at)
        submitted_at = latest_time - timedelta(hours=self.random.uniform(1, 40))
        answers = [
            Answer(
                question_id=question.id,
                value=self.choose_value(student, definition),
                revision=1,
                received_at=submitted_at,
                is_manually_graded=False,
            )
            for question, definition in zip(
                self.assessment.questions, self.definitions, strict=True
            )
        ]
        submission = Submission(
            assignment=self.assignment,
            assessment=self.assessment,
            student=student,
            attempt=1,
            started_at=submitted_at - ATTEMPT_DURATION,
            deadline_at=submitted_at,
            submitted_at=submitted_at,
            is_confirmed=True,
            feedback="",
            version=1,
            answers=answers,
        )
        score_submission(submission)
        progress = ActivityProgress(
            assignment_id=self.assignment.id,
            activity_id=self.assessment.id,
            student_id=student.id,
            percent=100,
            completed_at=submitted_at,
        )
        db.session.add_all([submission, progress])
        return submission

    def choose_value(self, student: Membership, definition: dict[str, Any]) -> list[str]:
        error_rate = definition.get("error_rate", DEFAULT_ERROR_RATE)
        if not is_demo_student(student) and self.random.random() < error_rate:
            return [self.random.choice(definition["wrong"])]
        if definition["type"] == QuestionType.MULTI:
            return list(definition["correct"])
        return [self.random.choice(definition["correct"])]

    def grade_attempt(self, submission: Submission, teacher: Membership) -> None:
        is_demo = is_demo_student(submission.student)
        for question, answer in submission.list_question_answers():
            if question.type is QuestionType.LONG:
                is_correct = answer.value[0] in self.definitions[question.order]["correct"]
                answer.points = (
                    question.points if is_correct and not is_demo else question.points - 1
                )
                answer.is_manually_graded = True
        submission.feedback = DEMO_STUDENT_FEEDBACK if is_demo else self.random.choice(FEEDBACK)
        submission.grader_id = teacher.id
        submission.graded_at = submission.submitted_at
        score_submission(submission)


def delay_last_answer(submission: Submission) -> None:
    """Make the last answer one that was typed offline and arrived after the deadline."""
    answer = submission.answers[-1]
    received_at = submission.deadline_at + timedelta(minutes=25)
    answer.late_answers.append(
        LateAnswer(
            value=answer.value, revision=2, received_at=received_at, status=LateAnswerStatus.COUNTED
        )
    )
    answer.value = answer.value[0].split()[:1]
    submission.is_late = submission.has_unseen_answers = True
