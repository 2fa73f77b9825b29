"""Deletes media in two steps: rows that nothing refers to, then files that have no row."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, delete, exists, select, update

from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.jobs import register_periodic_job
from sunslate.media.models import MediaFile
from sunslate.media.storage import list_stored_files

CLEANUP_INTERVAL = timedelta(hours=6)
# A draft on an offline device can refer to a file that the database does not refer to.
UNREFERENCED_RETENTION = timedelta(days=14)
# An upload writes its file before its row is committed.
ORPHAN_MINIMUM_AGE = timedelta(days=1)


def is_media_unreferenced() -> ColumnElement[bool]:
    """Check every foreign key to `media_files`, so that a new feature needs no change here."""
    return and_(
        *(
            ~exists().where(foreign_key.parent == MediaFile.id)
            for table in db.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is MediaFile.__table__
        )
    )


@register_periodic_job(CLEANUP_INTERVAL)
def delete_unreferenced_media() -> None:
    now = get_current_time()
    is_unreferenced = is_media_unreferenced()
    is_marked = MediaFile.unreferenced_since.is_not(None)
    is_expired = MediaFile.unreferenced_since <= now - UNREFERENCED_RETENTION
    db.session.execute(
        update(MediaFile).where(is_marked, ~is_unreferenced).values(unreferenced_since=None)
    )
    db.session.execute(
        update(MediaFile).where(~is_marked, is_unreferenced).values(unreferenced_since=now)
    )
    db.session.execute(delete(MediaFile).where(is_expired, is_unreferenced))


@register_periodic_job(CLEANUP_INTERVAL)
def delete_orphaned_files() -> None:
    cutoff_timestamp = (get_current_time() - ORPHAN_MINIMUM_AGE).timestamp()
    rows = db.session.execute(select(MediaFile.storage_name, MediaFile.thumbnail_name))
    known_names = {name for row in rows for name in row}
    for path in list_stored_files():
        if path.name not in known_names and path.stat().st_mtime <= cutoff_timestamp:
            path.unlink()
