"""The whiteboard snapshots of activities."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from sunslate.drawings.models import Snapshot
from sunslate.errors import NotFoundError
from sunslate.extensions import db
from sunslate.plans.access import is_plan_owner
from sunslate.plans.models import Activity, LessonPlan
from sunslate.schools.models import Membership


def get_attachable_snapshot(owner: Membership, snapshot_id: UUID) -> Snapshot:
    """Return a snapshot that `owner` created or that is in one of its own plans."""
    own_plan_snapshot_ids = (
        select(Activity.snapshot_id).join(LessonPlan).where(is_plan_owner(owner))
    )
    is_attachable = or_(Snapshot.creator_id == owner.id, Snapshot.id.in_(own_plan_snapshot_ids))
    snapshot = db.session.scalar(select(Snapshot).where(Snapshot.id == snapshot_id, is_attachable))
    if snapshot is None:
        raise NotFoundError("Snapshot not found")
    return snapshot


def load_snapshots(activities: Iterable[Activity]) -> None:
    """Load `snapshot` of all `activities` in one statement. Lists leave it unloaded."""
    if ids := [activity.id for activity in activities if activity.snapshot_id]:
        statement = select(Activity).where(Activity.id.in_(ids))
        db.session.scalars(statement.options(joinedload(Activity.snapshot))).all()
