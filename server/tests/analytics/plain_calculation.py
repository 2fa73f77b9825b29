"""A class's figures, calculated from the raw rows in plain Python, without the server's SQL."""

from collections import defaultdict
from decimal import ROUND_HALF_UP, Decimal

from sqlalchemy import select

from sunslate.assignments.models import ActivityProgress, Assignment
from sunslate.classes.models import Enrolment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.submissions.models import Submission


def load_rows(model, **filters):
    return db.session.scalars(select(model).filter_by(**filters)).all()


def round_percent(percent):
    return percent.quantize(Decimal("0.1"), ROUND_HALF_UP)


def calculate_mean(percents):
    return float(round_percent(Decimal(sum(percents)) / len(percents))) if percents else None


def is_mean_below(percents, threshold):
    return bool(percents) and sum(percents) / len(percents) < threshold


def count_by_tens(percents):
    return [sum(min(percent // 10, 9) == index for percent in percents) for index in range(10)]


class PlainCalculation:
    """Lists each result as its percentage, and each required activity as 100 or 0."""

    def __init__(self, school_class):
        self.enrolments = load_rows(Enrolment, class_id=school_class.id, unenrolled_at=None)
        self.results_by_student = defaultdict(list)
        self.results_by_assessment = defaultdict(list)
        self.work_by_student = defaultdict(list)
        self.due_work_by_student = defaultdict(list)
        for assignment in load_rows(Assignment, class_id=school_class.id):
            self.add_results(assignment)
            self.add_required_work(assignment)

    def add_results(self, assignment):
        attempts = defaultdict(list)
        for submission in load_rows(Submission, assignment_id=assignment.id, status="released"):
            percent = round_percent(submission.total_score * 100 / submission.max_score)
            attempts[submission.student_id, submission.assessment_id].append(percent)
        for (student_id, assessment_id), percents in attempts.items():
            self.results_by_student[str(student_id)].append(max(percents))
            self.results_by_assessment[str(assessment_id)].append(max(percents))

    def add_required_work(self, assignment):
        completed = {
            (progress.student_id, progress.activity_id)
            for progress in load_rows(ActivityProgress, assignment_id=assignment.id, percent=100)
        }
        required = [
            (enrolment.student_id, activity.id)
            for enrolment in self.enrolments
            if enrolment.enrolled_at <= assignment.due_at
            for activity in assignment.plan.activities
            if activity.phase == "home" and activity.is_published
        ]
        for student_id, activity_id in required:
            percent = 100 if (student_id, activity_id) in completed else 0
            self.work_by_student[str(student_id)].append(percent)
            if assignment.due_at <= get_current_time():
                self.due_work_by_student[str(student_id)].append(percent)

    def calculate_performance(self, *student_ids):
        results = [percent for key in student_ids for percent in self.results_by_student[key]]
        work = [percent for key in student_ids for percent in self.work_by_student[key]]
        return {
            "averagePercent": calculate_mean(results),
            "completionPercent": calculate_mean(work),
        }

    def list_risk_reasons(self, student_id):
        if student_id not in {str(enrolment.student_id) for enrolment in self.enrolments}:
            return []
        conditions = {
            "lowAverage": is_mean_below(self.results_by_student[student_id], 50),
            "lowCompletion": is_mean_below(self.due_work_by_student[student_id], 60),
        }
        return [reason for reason, is_met in conditions.items() if is_met]

    def summarise_assessments(self):
        return {
            assessment_id: (calculate_mean(percents), count_by_tens(percents))
            for assessment_id, percents in self.results_by_assessment.items()
        }
