"""Copies whiteboard pages into plans."""

from uuid import uuid4

from sunslate.clock import get_current_time
from sunslate.drawings.models import Snapshot
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.plans.access import lock_own_plan
from sunslate.plans.models import Activity, ActivityPhase, ActivityType, LessonPlan
from sunslate.plans.schemas import MAX_ACTIVITY_COUNT, PlanSave
from sunslate.plans.service import create_plan, require_unarchived_plan
from sunslate.schools.models import Membership
from sunslate.whiteboard.access import get_page
from sunslate.whiteboard.models import WhiteboardPage, WhiteboardSession
from sunslate.whiteboard.pages import save_operations_through
from sunslate.whiteboard.schemas import PlanPagesAddition


def create_snapshot(creator: Membership, page: WhiteboardPage) -> Snapshot:
    page.saved_to_plan = True
    snapshot = Snapshot(
        creator_id=creator.id, strokes=page.strokes, image=page.image, image_frame=page.image_frame
    )
    db.session.add(snapshot)
    db.session.flush()
    return snapshot


def add_pages_to_plan(session: WhiteboardSession, addition: PlanPagesAddition) -> LessonPlan:
    """Append a class activity per page. Students see it once the teacher publishes the plan."""
    teacher = session.teacher
    plan = lock_own_plan(teacher, addition.plan_id) if addition.plan_id else create_draft(session)
    require_unarchived_plan(plan)
    if len(plan.activities) + len(addition.pages) > MAX_ACTIVITY_COUNT:
        raise ConflictError("plan_full", f"A plan has at most {MAX_ACTIVITY_COUNT} activities")
    save_operations_through(session, addition.sequence)
    first_order = max((activity.order + 1 for activity in plan.activities), default=0)
    for order, selection in enumerate(addition.pages, start=first_order):
        activity = Activity(
            order=order,
            phase=ActivityPhase.CLASS,
            type=ActivityType.SNAPSHOT,
            title=selection.title,
            snapshot=create_snapshot(teacher, get_page(session, selection.index)),
        )
        plan.all_activities.append(activity)
    # A new version makes an open editor prompt instead of overwriting these activities.
    plan.version += 1
    plan.last_save_id = None
    plan.updated_at = get_current_time()
    db.session.flush()
    return plan


def create_draft(session: WhiteboardSession) -> LessonPlan:
    save = PlanSave(
        version=0,
        save_id=uuid4(),
        title=session.title or session.school_class.name,
        subject=session.school_class.subject,
        grade=session.school_class.grade,
        objectives="",
        activities=[],
    )
    return create_plan(session.teacher, uuid4(), save)
