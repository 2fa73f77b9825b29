"""Demo plans, their assignments and the students' progress."""

import tomllib
from datetime import datetime, time, timedelta
from io import BytesIO
from pathlib import Path
from random import Random
from typing import Any
from zoneinfo import ZoneInfo

from werkzeug.datastructures import FileStorage

from dev.server.demo.schools import SUBJECTS, DemoClass, group_by_teacher, is_demo_student
from sunslate.assignments.models import ActivityProgress, Assignment
from sunslate.clock import get_current_date, get_current_time
from sunslate.extensions import db
from sunslate.media.models import MediaFile
from sunslate.media.service import store_upload
from sunslate.plans.models import Activity, ActivityPhase, ActivityType, LessonPlan, PlanStatus
from sunslate.schools.models import Membership

LESSONS = tomllib.loads(Path(__file__).with_suffix(".toml").read_text("utf-8"))["lessons"]
MEDIA_DIRECTORY = Path(__file__).with_name("media")
COMPLETION_SHARE_BEFORE_DUE_DATE = 0.75


def create_lessons(random: Random, demo_classes: list[DemoClass]) -> None:
    for teacher, taught in group_by_teacher(demo_classes).items():
        subject = taught[0].school_class.subject
        plans = [create_plan(teacher, lesson) for lesson in LESSONS if lesson["subject"] == subject]
        for demo_class in taught:
            assign_plans(random, demo_class, plans)


def create_plan(owner: Membership, lesson: dict[str, Any]) -> LessonPlan:
    is_draft = lesson.get("is_draft", False)
    objectives = "".join(f"<li>{objective}</li>" for objective in lesson["objectives"])
    activities = [
        Activity(
            order=order,
            phase=ActivityPhase(activity["phase"]),
            type=ActivityType(activity.get("type", "preread")),
            title=activity["title"],
            body=activity.get("body"),
            link_url=activity.get("link_url"),
            media=store_media_file(owner, activity["file"]) if "file" in activity else None,
            duration_sec=activity.get("duration_sec"),
            published_at=None if is_draft else get_current_time(),
        )
        for order, activity in enumerate(lesson["activities"])
    ]
    plan = LessonPlan(
        school_id=owner.school_id,
        owner_id=owner.id,
        title=lesson["title"],
        subject=lesson["subject"],
        grade=lesson["grade"],
        objectives=f"<p>By the end of this lesson, students can:</p><ul>{objectives}</ul>",
        status=PlanStatus.DRAFT if is_draft else PlanStatus.PUBLISHED,
        all_activities=activities,
    )
    db.session.add(plan)
    return plan


def store_media_file(uploader: Membership, file_name: str) -> MediaFile:
    # `store_upload` writes to its stream to erase a video's metadata.
    stream = BytesIO((MEDIA_DIRECTORY / file_name).read_bytes())
    return store_upload(uploader, FileStorage(stream, file_name))


def assign_plans(random: Random, demo_class: DemoClass, plans: list[LessonPlan]) -> None:
    """Assign one plan a week. The latest is due today or, depending on the subject, soon after."""
    school_class = demo_class.school_class
    timezone = school_class.school.timezone
    start_date = get_current_date(timezone) - timedelta(days=2)
    # The scheduler announces the demo student's work, which fills their inbox.
    has_demo_student = any(map(is_demo_student, demo_class.students))
    for plan in reversed(plans):
        if plan.grade != school_class.grade or plan.status is PlanStatus.DRAFT:
            continue
        due_date = start_date + timedelta(days=2 + SUBJECTS.index(school_class.subject))
        plan.updated_at = datetime.combine(start_date, time(8), ZoneInfo(timezone))
        assignment = Assignment(
            plan=plan,
            school_class=school_class,
            start_date=start_date,
            due_at=datetime.combine(due_date, time(23, 59), ZoneInfo(timezone)),
            announced_at=None if has_demo_student else get_current_time(),
        )
        db.session.add(assignment)
        db.session.flush()
        create_progress(random, demo_class, assignment)
        start_date -= timedelta(weeks=1)


def create_progress(random: Random, demo_class: DemoClass, assignment: Assignment) -> None:
    """Complete a random share of the home activities, except the demo student's current ones."""
    now = get_current_time()
    students, completion_rate = demo_class.students, demo_class.completion_rate
    if assignment.due_at > now:
        students = [student for student in students if not is_demo_student(student)]
        completion_rate *= COMPLETION_SHARE_BEFORE_DUE_DATE
    db.session.add_all(
        ActivityProgress(
            assignment_id=assignment.id,
            activity_id=activity.id,
            student_id=student.id,
            percent=100,
            completed_at=min(now, assignment.due_at) - timedelta(hours=random.uniform(1, 40)),
        )
        for activity in assignment.plan.activities
        for student in students
        if activity.phase is ActivityPhase.HOME and random.random() < completion_rate
    )
