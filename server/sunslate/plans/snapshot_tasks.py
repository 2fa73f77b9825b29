from datetime import timedelta

from sqlalchemy import delete, exists

from sunslate.clock import get_current_time
from sunslate.drawings.models import Snapshot
from sunslate.extensions import db
from sunslate.jobs import register_periodic_job
from sunslate.plans.models import Activity

# An offline device can hold a draft that refers to a snapshot for a long time.
UNUSED_SNAPSHOT_LIFETIME = timedelta(days=30)


@register_periodic_job(timedelta(hours=6))
def delete_unused_snapshots() -> None:
    db.session.execute(
        delete(Snapshot).where(
            Snapshot.created_at < get_current_time() - UNUSED_SNAPSHOT_LIFETIME,
            ~exists().where(Activity.snapshot_id == Snapshot.id),
        )
    )
