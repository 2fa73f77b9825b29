"""Compares the at-risk counts of random filters with a plain calculation from the same history."""

from datetime import timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

import pytest
from hypothesis import given, settings, strategies

from sunslate.classes.models import Class
from sunslate.clock import get_current_date
from sunslate.schools.models import Role
from tests.analytics.plain_calculation import is_mean_below
from tests.analytics.reports import read_report
from tests.support.analytics_factories import (
    create_assessed_assignment,
    create_progress,
    create_result,
)
from tests.support.factories import create_class, create_membership

STUDENT_COUNT = 4
SUBJECTS = ("Maths", "Science")
# One assignment has not started, two are not due, and two share a date.
DAYS_AGO = (-1, 0, 1, 3, 3, 4, 8)
DAYS_UNTIL_DUE = 2


class Work(NamedTuple):
    school_class: Class
    student_id: UUID
    days_ago: int
    result_percent: int
    completion_percent: int


def create_class_history(school_class, students, random):
    for days_ago in DAYS_AGO:
        assignment = create_assessed_assignment(school_class, days_ago)
        for student in students:
            percents = random.choice([20, 50, 80]), random.choice([0, 100, 100])
            work = Work(school_class, student.id, days_ago, *percents)
            create_result(assignment, student, work.result_percent)
            create_progress(assignment, student, work.completion_percent)
            yield work


@pytest.fixture
def history(school, teacher):
    random = Random(1)
    students = [create_membership(school, Role.STUDENT) for _ in range(STUDENT_COUNT)]
    classes = [create_class(school, [teacher], students, subject=subject) for subject in SUBJECTS]
    return [
        work
        for school_class in classes
        for work in create_class_history(school_class, students, random)
    ]


def filter_work(history, subject, days_ago_range):
    return [
        work
        for work in history
        if work.days_ago >= 0 and work.days_ago in days_ago_range
        if subject in (None, work.school_class.subject)
    ]


def is_at_risk(student_work):
    results = [work.result_percent for work in student_work]
    due_work = [work.completion_percent for work in student_work if work.days_ago > DAYS_UNTIL_DUE]
    return is_mean_below(results, 50) or is_mean_below(due_work, 60)


def count_at_risk(history):
    student_ids = {work.student_id for work in history}
    return sum(
        is_at_risk([work for work in history if work.student_id == student_id])
        for student_id in student_ids
    )


def calculate_report(current, previous):
    return {
        "count": count_at_risk(current) if current else None,
        "change": count_at_risk(current) - count_at_risk(previous)
        if current and previous
        else None,
        "countsById": {
            str(school_class.id): count_at_risk(
                [work for work in current if work.school_class is school_class]
            )
            for school_class in {work.school_class for work in current}
        },
    }


def test_counts_equal_a_plain_calculation_for_any_filter(manager_client, school, history):
    @settings(max_examples=40)
    @given(
        subject=strategies.sampled_from([None, *SUBJECTS]),
        days_ago=strategies.integers(-3, 9),
        day_count=strategies.integers(1, 6),
    )
    def check_counts(subject, days_ago, day_count):
        end_date = get_current_date(school.timezone) - timedelta(days=days_ago)
        start_date = end_date - timedelta(days=day_count - 1)
        current, previous = (
            filter_work(history, subject, range(offset, offset + day_count))
            for offset in (days_ago, days_ago + day_count)
        )

        report = read_report(
            manager_client, "at-risk", subject=subject, startDate=start_date, endDate=end_date
        )

        assert report == calculate_report(current, previous)

    check_counts()
