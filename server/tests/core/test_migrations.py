from uuid import uuid4

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from flask import current_app
from sqlalchemy import insert, select

from sunslate.extensions import db
from sunslate.notifications.models import Notification, NotificationKind, NotificationPreference
from tests.support.factories import save_record


def apply_migration(revision):
    """Run the upgrade of `revision`, which must change rows only, on the current schema."""
    scripts = ScriptDirectory(current_app.extensions["migrate"].directory)
    with Operations.context(MigrationContext.configure(db.session.connection())):
        scripts.get_revision(revision).module.upgrade()
    db.session.expire_all()


def test_migrations_produce_the_schema_of_the_models(database):
    context = MigrationContext.configure(database.session.connection())

    assert compare_metadata(context, database.metadata) == []


def test_0003_renames_the_kind_of_a_stored_notification(student):
    notification = save_record(
        Notification,
        {
            "membership_id": student.id,
            "kind": "homeworkReminder",
            "subject_id": uuid4(),
            "subject_title": "Fractions",
            "source_name": "Maths 8A",
        },
    )

    apply_migration("0003")

    assert notification.kind is NotificationKind.ASSIGNMENT_REMINDER


def test_0003_renames_the_kind_of_a_stored_preference(student):
    db.session.execute(
        insert(NotificationPreference).values(
            membership_id=student.id, kind="homeworkReminder", channel="email", is_enabled=False
        )
    )

    apply_migration("0003")

    kind = db.session.scalar(select(NotificationPreference.kind))
    assert kind is NotificationKind.ASSIGNMENT_REMINDER
