"""Past plans, each with a pre-read and an assessment to do at home, and their assignments."""

import tomllib
from datetime import datetime, time, timedelta
from decimal import Decimal
from pathlib import Path
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.server.demo.schools import DemoClass
from sunslate.assessments.models import Assessment, Question, QuestionType
from sunslate.assignments.models import Assignment
from sunslate.classes.models import Class
from sunslate.clock import convert_to_local_date, get_current_time
from sunslate.extensions import db
from sunslate.plans.models import Activity, ActivityPhase, ActivityType, LessonPlan, PlanStatus
from sunslate.schools.models import Membership

LESSONS_BY_SUBJECT = tomllib.loads(Path(__file__).with_suffix(".toml").read_text("utf-8"))
LESSON_INTERVAL = timedelta(days=14)
NEWEST_PLAN_AGE = timedelta(days=15)
# A teacher's classes start each lesson on different days, so that every week has results.
CLASS_INTERVAL = timedelta(days=5)
ASSIGNMENT_DURATION = timedelta(days=2)

AssignedLesson = tuple[DemoClass, Assignment]


def assign_past_lessons(taught: list[DemoClass]) -> list[AssignedLesson]:
    """Create the plans of the teacher of `taught`, and assign each to all of those classes."""
    teacher, subject = taught[0].teacher, taught[0].school_class.subject
    assigned_lessons = []
    for lesson_index, lesson in enumerate(reversed(LESSONS_BY_SUBJECT[subject])):
        published_at = get_current_time() - NEWEST_PLAN_AGE - lesson_index * LESSON_INTERVAL
        plan = build_plan(teacher, subject, lesson, published_at)
        for class_index, demo_class in enumerate(taught):
            assigned_at = published_at + class_index * CLASS_INTERVAL
            assignment = build_assignment(plan, demo_class.school_class, assigned_at)
            assigned_lessons.append((demo_class, assignment))
            db.session.add(assignment)
    db.session.flush()
    return assigned_lessons


def build_plan(
    owner: Membership, subject: str, lesson: dict[str, Any], published_at: datetime
) -> LessonPlan:
    assessment = Assessment(
        id=uuid4(),
        title=f"{lesson['title']} check",
        show_answers=True,
        questions=[
            build_question(order, *texts) for order, texts in enumerate(lesson["questions"])
        ],
    )
    activities = [
        Activity(
            type=ActivityType.PREREAD,
            title=f"Key idea: {lesson['title']}",
            body=f"<p>{lesson['preread']}</p>",
        ),
        Activity(
            id=assessment.id,
            type=ActivityType.ASSESSMENT,
            title=assessment.title,
            assessment=assessment,
        ),
    ]
    for order, activity in enumerate(activities):
        activity.order = order
        activity.phase = ActivityPhase.HOME
        activity.published_at = published_at
    return LessonPlan(
        school_id=owner.school_id,
        owner_id=owner.id,
        title=lesson["title"],
        subject=subject,
        status=PlanStatus.PUBLISHED,
        updated_at=published_at,
        all_activities=activities,
    )


def build_question(order: int, prompt: str, *option_texts: str) -> Question:
    """An option's id is its index in `option_texts`, so the correct one is "0"."""
    options = [{"id": str(index), "text": text} for index, text in enumerate(option_texts)]
    return Question(
        order=order,
        type=QuestionType.MCQ,
        prompt=prompt,
        options=sorted(options, key=lambda option: option["text"]),
        answer_key=["0"],
        points=Decimal(order + 1),
    )


def build_assignment(plan: LessonPlan, school_class: Class, assigned_at: datetime) -> Assignment:
    timezone = school_class.school.timezone
    start_date = convert_to_local_date(assigned_at, timezone)
    return Assignment(
        plan=plan,
        school_class=school_class,
        start_date=start_date,
        due_at=datetime.combine(start_date + ASSIGNMENT_DURATION, time(23, 59), ZoneInfo(timezone)),
        created_at=assigned_at,
        announced_at=assigned_at,
    )
