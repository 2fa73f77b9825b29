"""How far a class is with an assignment's home activities. It reads no rollup, so it never lags."""

from dataclasses import dataclass, field

from sqlalchemy import exists, func, select

from sunslate.analytics.models import AssignmentReminder
from sunslate.analytics.questions import analyse_questions, calculate_accuracy
from sunslate.analytics.results import select_highest_attempts
from sunslate.analytics.schemas import AssignmentReadiness, ClassReadinessSummary, QuestionAccuracy
from sunslate.assignments.access import has_assignment_started
from sunslate.assignments.completion import (
    IS_ACTIVITY_REQUIRED_OF_ENROLMENT,
    IS_PROGRESS_OF_ENROLMENT,
    IS_REQUIRED_ACTIVITY,
)
from sunslate.assignments.models import NEWEST_FIRST, ActivityProgress, Assignment
from sunslate.classes.models import Class, Enrolment
from sunslate.extensions import db
from sunslate.plans.models import Activity
from sunslate.schools.models import Membership
from sunslate.submissions.models import Submission, SubmissionStatus


@dataclass
class StudentsByProgress:
    finished: list[Membership] = field(default_factory=list)
    in_progress: list[Membership] = field(default_factory=list)
    not_started: list[Membership] = field(default_factory=list)

    @property
    def unfinished(self) -> list[Membership]:
        return self.in_progress + self.not_started


def build_readiness_summary(school_class: Class) -> ClassReadinessSummary:
    """Summarise the most recently started assignment that has home activities."""
    assignment = db.session.scalar(
        select(Assignment)
        .where(
            Assignment.class_id == school_class.id,
            has_assignment_started(school_class.school),
            exists().where(IS_REQUIRED_ACTIVITY),
        )
        .order_by(*NEWEST_FIRST)
        .limit(1)
    )
    return ClassReadinessSummary(
        current=build_assignment_readiness(assignment) if assignment else None
    )


def build_assignment_readiness(assignment: Assignment) -> AssignmentReadiness:
    students = group_students_by_progress(assignment)
    reminder = db.session.get(AssignmentReminder, assignment.id)
    return AssignmentReadiness(
        assignment=assignment,
        student_count=len(students.finished) + len(students.unfinished),
        finished_count=len(students.finished),
        in_progress=students.in_progress,
        not_started=students.not_started,
        most_missed_question=find_most_missed_question(assignment),
        reminder_sent_at=reminder.sent_at if reminder else None,
    )


def group_students_by_progress(assignment: Assignment) -> StudentsByProgress:
    has_attempt = exists().where(
        Submission.assignment_id == Assignment.id,
        Submission.assessment_id == Activity.assessment_id,
        Submission.student_id == Membership.id,
    )
    rows = db.session.execute(
        select(
            Membership,
            func.bool_and(ActivityProgress.completed_at.is_not(None)),
            func.bool_or(ActivityProgress.id.is_not(None) | has_attempt),
        )
        .select_from(Assignment)
        .join(Activity, IS_REQUIRED_ACTIVITY)
        .join(Enrolment, IS_ACTIVITY_REQUIRED_OF_ENROLMENT)
        .join(Membership, Membership.id == Enrolment.student_id)
        .outerjoin(ActivityProgress, IS_PROGRESS_OF_ENROLMENT)
        .where(Assignment.id == assignment.id)
        .group_by(Membership.id)
        .order_by(Membership.display_name, Membership.id)
    )
    students = StudentsByProgress()
    for student, has_finished, has_started in rows:
        if has_finished:
            students.finished.append(student)
        elif has_started:
            students.in_progress.append(student)
        else:
            students.not_started.append(student)
    return students


def find_most_missed_question(assignment: Assignment) -> QuestionAccuracy | None:
    """Use unreleased attempts too: homework is rarely released before its class."""
    attempts = select_highest_attempts(
        Assignment.id == assignment.id,
        Submission.status != SubmissionStatus.IN_PROGRESS,
        exists().where(IS_REQUIRED_ACTIVITY, Activity.assessment_id == Submission.assessment_id),
    )
    missed_percents = {
        question: percent
        for question, percent in calculate_accuracy(attempts).items()
        if percent is not None and percent < 100
    }
    if not missed_percents:
        return None
    question = min(missed_percents, key=lambda question: missed_percents[question])
    return analyse_questions(attempts, {question: missed_percents[question]})[0]
