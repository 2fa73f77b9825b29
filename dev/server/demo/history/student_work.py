"""Progress and released results for the past lessons."""

from collections import Counter, defaultdict
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from dev.server.demo.history.bulk_insert import Row, copy_rows
from dev.server.demo.history.trends import get_class_trends
from dev.server.demo.schools import DemoClass, is_demo_student
from sunslate.assessments.models import Assessment, Question
from sunslate.assignments.models import ActivityProgress, Assignment
from sunslate.clock import get_current_time
from sunslate.submissions.models import Answer, Submission, SubmissionStatus

ACCURACY_OFFSET_BY_SUBJECT = {"Maths": -0.03, "Science": 0.04, "English": 0}
ACCURACY_OFFSET_BY_QUESTION = [0.2, 0.1, 0, -0.1]
STUDENT_OFFSET_DEVIATION = 0.13
COMMONEST_MISTAKE_SHARE = 0.75
ATTEMPT_DURATION = timedelta(minutes=8)
RELEASE_DELAY = timedelta(hours=15)


class StudentWorkGenerator:
    """Collects rows for one bulk insert. Each student keeps one offset from their class's trend."""

    def __init__(self, random: Random) -> None:
        self.random = random
        self.student_offsets: dict[UUID, float] = defaultdict(
            lambda: random.gauss(0, STUDENT_OFFSET_DEVIATION)
        )
        self.result_counts = Counter[UUID]()
        self.progress: list[Row] = []
        self.submissions: list[Row] = []
        self.answers: list[Row] = []

    def add_assignment(self, demo_class: DemoClass, assignment: Assignment) -> None:
        trends = get_class_trends(demo_class.school_class)
        days_ago = (get_current_time() - assignment.due_at).days
        completion_rate = trends.completion.get_probability(days_ago)
        accuracy = trends.accuracy.get_probability(days_ago)
        accuracy += ACCURACY_OFFSET_BY_SUBJECT[demo_class.school_class.subject]
        for activity in assignment.plan.activities:
            for student in demo_class.students:
                offset = self.student_offsets[student.id]
                is_skipped = self.random.random() > completion_rate + offset / 2
                if is_skipped and not is_demo_student(student):
                    continue
                completed_at = assignment.due_at - timedelta(hours=self.random.uniform(1, 8))
                self.add_progress(assignment, activity.id, student.id, completed_at)
                if activity.assessment:
                    self.add_submission(
                        assignment, activity.assessment, student.id, completed_at, accuracy + offset
                    )

    def add_progress(
        self, assignment: Assignment, activity_id: UUID, student_id: UUID, completed_at: datetime
    ) -> None:
        self.progress.append(
            {
                "id": uuid4(),
                "assignment_id": assignment.id,
                "activity_id": activity_id,
                "student_id": student_id,
                "percent": 100,
                "completed_at": completed_at,
                "played_ranges": "[]",
                "position_sec": 0,
            }
        )

    def add_submission(
        self,
        assignment: Assignment,
        assessment: Assessment,
        student_id: UUID,
        submitted_at: datetime,
        accuracy: float,
    ) -> None:
        submission_id = uuid4()
        answers = [
            self.build_answer(submission_id, question, accuracy)
            for question in assessment.questions
        ]
        score = sum(answer["points"] for answer in answers)
        self.answers += answers
        self.result_counts[assignment.id] += 1
        self.submissions.append(
            {
                "id": submission_id,
                "assessment_id": assessment.id,
                "assignment_id": assignment.id,
                "student_id": student_id,
                "attempt": 1,
                "status": SubmissionStatus.RELEASED.value,
                "auto_score": score,
                "total_score": score,
                "max_score": assessment.max_score,
                "started_at": submitted_at - ATTEMPT_DURATION,
                "deadline_at": assignment.due_at,
                "submitted_at": submitted_at,
                "is_confirmed": True,
                "graded_at": assignment.due_at + RELEASE_DELAY,
                "released_at": assignment.due_at + RELEASE_DELAY,
            }
        )

    def build_answer(self, submission_id: UUID, question: Question, accuracy: float) -> Row:
        is_correct = self.random.random() < accuracy + ACCURACY_OFFSET_BY_QUESTION[question.order]
        wrong_option_id = "1" if self.random.random() < COMMONEST_MISTAKE_SHARE else "2"
        return {
            "submission_id": submission_id,
            "question_id": question.id,
            "value": question.answer_key if is_correct else [wrong_option_id],
            "points": question.points if is_correct else 0,
        }

    def insert_rows(self) -> None:
        copy_rows(ActivityProgress, self.progress)
        copy_rows(Submission, self.submissions)
        copy_rows(Answer, self.answers)
