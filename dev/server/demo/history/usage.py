"""A teacher's usage events: those of their past lessons, and live sessions on random weekdays."""

from collections import Counter
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.server.demo.history.bulk_insert import Row, copy_rows
from dev.server.demo.history.lessons import LESSON_INTERVAL, AssignedLesson
from dev.server.demo.history.student_work import RELEASE_DELAY
from dev.server.demo.history.trends import TERM_DAYS, get_class_trends
from dev.server.demo.schools import DemoClass
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.plans.models import LessonPlan
from sunslate.usage.models import UsageEvent, UsageEventKind

SATURDAY = 5
SESSION_PROBABILITY = 0.4


def create_usage_events(
    random: Random,
    taught: list[DemoClass],
    assigned_lessons: list[AssignedLesson],
    result_counts: Counter[UUID],
) -> None:
    plans = db.session.scalars(
        select(LessonPlan).where(LessonPlan.owner_id == taught[0].teacher.id)
    )
    events = [
        build_event(
            taught[0],
            UsageEventKind.PLAN_CREATED,
            plan.updated_at - random.random() * LESSON_INTERVAL,
        )
        for plan in plans
    ]
    for demo_class, assignment in assigned_lessons:
        events += [
            build_event(
                demo_class, UsageEventKind.ASSESSMENT_GRADED, assignment.due_at + RELEASE_DELAY
            )
            for _ in range(result_counts[assignment.id])
        ]
    activity = get_class_trends(taught[0].school_class).teacher_activity
    for days_ago in range(1, TERM_DAYS):
        at = get_current_time() - timedelta(days=days_ago)
        if at.weekday() < SATURDAY and random.random() < activity.get_probability(days_ago):
            events.append(build_event(taught[0], UsageEventKind.SIGN_IN, at))
            events += [
                build_event(demo_class, UsageEventKind.SESSION_RUN, at)
                for demo_class in taught
                if random.random() < SESSION_PROBABILITY
            ]
    copy_rows(UsageEvent, events)


def build_event(demo_class: DemoClass, kind: UsageEventKind, at: datetime) -> Row:
    teacher, school_class = demo_class.teacher, demo_class.school_class
    has_labels = kind is not UsageEventKind.SIGN_IN
    return {
        "id": uuid4(),
        "school_id": teacher.school_id,
        "membership_id": teacher.id,
        "role": teacher.role.value,
        "kind": kind.value,
        "grade": school_class.grade if has_labels else None,
        "subject": school_class.subject if has_labels else None,
        "at": at,
    }
