"""The Revise source of assignments, each dated by its start date."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.orm import defer, joinedload

from sunslate.assignments.access import (
    build_start_timestamp,
    is_assigned_to_student,
    was_activity_shown,
)
from sunslate.assignments.models import Assignment
from sunslate.extensions import db
from sunslate.plans.models import Activity, LessonPlan
from sunslate.plans.schemas import ActivitySummary
from sunslate.revise.schemas import ReviseAssignment
from sunslate.schools.models import Membership


def select_entries(student: Membership, search: str) -> Select[UUID, UUID, datetime]:
    school = student.require_school()
    has_matching_activity = exists().where(
        was_activity_shown(school.timezone),
        or_(
            LessonPlan.title.icontains(search, autoescape=True),
            Activity.title.icontains(search, autoescape=True),
        ),
    )
    return (
        select(Assignment.id, Assignment.class_id, build_start_timestamp(school))
        .join(Assignment.plan)
        .where(is_assigned_to_student(student), has_matching_activity)
    )


def load_contents(student: Membership, ids: Sequence[UUID]) -> dict[UUID, ReviseAssignment]:
    rows = db.session.execute(
        select(Assignment, Activity)
        .join(Activity, was_activity_shown(student.require_school().timezone))
        .where(Assignment.id.in_(ids))
        .options(joinedload(Assignment.plan).defer(LessonPlan.objectives), defer(Activity.body))
        .order_by(Activity.removed_at.nulls_first(), Activity.order)
    )
    contents: dict[UUID, ReviseAssignment] = {}
    for assignment, activity in rows:
        if assignment.id not in contents:
            contents[assignment.id] = ReviseAssignment(assignment=assignment, activities=[])
        contents[assignment.id].activities.append(ActivitySummary.model_validate(activity))
    return contents
