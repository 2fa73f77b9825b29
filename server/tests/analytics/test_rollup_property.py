"""Changes a class at random, and compares its report with a plain calculation."""

from datetime import timedelta

from hypothesis import HealthCheck, settings, stateful, strategies
from hypothesis.stateful import Bundle, RuleBasedStateMachine, initialize, invariant, multiple, rule
from sqlalchemy import update

from sunslate.assessments.models import QuestionType
from sunslate.classes.models import Enrolment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.plans.models import ActivityPhase
from sunslate.schools.models import Role
from tests.analytics.plain_calculation import PlainCalculation
from tests.analytics.reports import read_report
from tests.support import factories
from tests.support.analytics_factories import enrol_new_student
from tests.support.assessment_factories import build_question, create_assessment
from tests.support.assessment_requests import AssessmentDriver, AttemptDriver
from tests.support.client import create_client
from tests.support.requests import build_progress_path

STUDENT_COUNT = 3
ASSIGNMENT_COUNT = 2
TIME_LIMIT_MIN = 5

student_indexes = strategies.sampled_from(range(STUDENT_COUNT))
assignment_indexes = strategies.sampled_from(range(ASSIGNMENT_COUNT))
option_ids = strategies.sampled_from("abc")
answer_pairs = strategies.tuples(option_ids, strategies.sampled_from(["45.8", "46"]))
point_values = strategies.sampled_from([0.1, 0.5, 1])


class ClassHistory(RuleBasedStateMachine):
    """A refused request, such as one from an unenrolled student, is a valid step too."""

    attempts = Bundle("attempts")

    def __init__(self, clock):
        super().__init__()
        self.clock = clock
        teacher = factories.create_membership(factories.create_school(), Role.TEACHER)
        self.teacher_client = create_client(teacher)
        self.school_class = factories.create_class(teacher.school, [teacher])
        self.students = [enrol_new_student(self.school_class) for _ in range(STUDENT_COUNT)]
        self.student_clients = [create_client(student) for student in self.students]
        plans = [factories.create_published_plan(teacher) for _ in range(ASSIGNMENT_COUNT)]
        self.prereads = [plan.activities[0] for plan in plans]
        self.assessments = [
            create_assessment(
                plan,
                [build_question(), build_question(QuestionType.NUMERIC)],
                attempts_allowed=3,
                time_limit_min=TIME_LIMIT_MIN,
            )
            for plan in plans
        ]
        self.assignments = [factories.create_assignment(plan, self.school_class) for plan in plans]

    @initialize(target=attempts, answers=answer_pairs)
    def release_first_attempt(self, answers):
        return self.take_assessment(0, 0, answers, is_late=False, is_released=True)

    @rule(
        target=attempts,
        student_index=student_indexes,
        index=assignment_indexes,
        answers=answer_pairs,
        is_late=strategies.booleans(),
        is_released=strategies.booleans(),
    )
    def take_assessment(self, student_index, index, answers, is_late, is_released):
        assessment = AssessmentDriver(
            self.assignments[index],
            self.assessments[index],
            self.student_clients[student_index],
            self.teacher_client,
        )
        response = assessment.request_start()
        if response.status_code != 201:
            return multiple()
        attempt = AttemptDriver(assessment, response.json)
        if is_late:
            self.clock.shift(timedelta(minutes=TIME_LIMIT_MIN + 1))
        attempt.submit_answers(*answers)
        if is_released:
            attempt.release_result()
        return attempt

    @rule(attempt=attempts)
    def release_result(self, attempt):
        assert attempt.release_result().status_code == 200

    @rule(attempt=attempts, answers=answer_pairs, is_counted=strategies.booleans())
    def decide_late_answer(self, attempt, answers, is_counted):
        attempt.save_answers(*answers)
        if attempt.read_review()["items"][0]["lateAnswers"]:
            attempt.decide_late_answer(is_counted=is_counted)

    @rule(attempt=attempts, points=point_values)
    def override_points(self, attempt, points):
        assert attempt.save_grades(None, points).status_code == 200

    @rule(index=assignment_indexes, option_id=option_ids, points=point_values)
    def correct_answer_key(self, index, option_id, points):
        assessment = self.assessments[index]
        path = f"/assessments/{assessment.id}/questions/{assessment.questions[0].id}/scoring"
        response = self.teacher_client.put(path, json={"correct": [option_id], "points": points})
        assert response.status_code == 200

    @rule(student_index=student_indexes, index=assignment_indexes)
    def complete_preread(self, student_index, index):
        path = build_progress_path(self.assignments[index], self.prereads[index])
        self.student_clients[student_index].put(path, json={})

    @rule(student_index=student_indexes)
    def toggle_enrolment(self, student_index):
        student = self.students[student_index]
        ended = db.session.execute(
            update(Enrolment)
            .filter_by(student_id=student.id, unenrolled_at=None)
            .values(unenrolled_at=get_current_time())
        )
        if ended.rowcount == 0:
            factories.create_enrolment(self.school_class, student, enrolled_at=get_current_time())
        db.session.commit()

    @rule(index=assignment_indexes, day_offset=strategies.sampled_from([-1, 1]))
    def move_due_date(self, index, day_offset):
        self.assignments[index].due_at = get_current_time() + timedelta(days=day_offset)
        db.session.commit()

    @rule(index=assignment_indexes, phase=strategies.sampled_from(ActivityPhase))
    def add_preread(self, index, phase):
        self.prereads[index] = factories.create_activity(self.assignments[index].plan, phase=phase)

    @rule(index=assignment_indexes)
    def remove_preread(self, index):
        self.prereads[index].removed_at = get_current_time()
        db.session.commit()

    @invariant()
    def check_report(self):
        report = read_report(self.teacher_client, f"classes/{self.school_class.id}")
        expected = PlainCalculation(self.school_class)

        student_ids = [str(student.id) for student in self.students]
        assert report["summary"]["performance"] == expected.calculate_performance(*student_ids)
        for row in report["students"]:
            assert row["performance"] == expected.calculate_performance(row["student"]["id"])
            assert row["riskReasons"] == expected.list_risk_reasons(row["student"]["id"])
        assessments = {
            item["assessmentId"]: (item["averagePercent"], item["distribution"])
            for item in report["assessments"]
        }
        assert assessments == expected.summarise_assessments()


def test_report_equals_a_plain_calculation_after_every_change(database, clock):
    stateful.run_state_machine_as_test(
        lambda: ClassHistory(clock),
        settings=settings(
            max_examples=6, stateful_step_count=20, suppress_health_check=[HealthCheck.too_slow]
        ),
    )
