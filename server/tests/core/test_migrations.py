from uuid import uuid4

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from flask import current_app
from sqlalchemy import insert, select

from sunslate.analytics.models import ClassRiskRollup, SchoolRiskRollup
from sunslate.analytics.tasks import scan_source_changes
from sunslate.extensions import db
from sunslate.notifications.models import Notification, NotificationKind, NotificationPreference
from tests.support.analytics_factories import (
    create_assessed_assignment,
    create_progress,
    create_result,
    unenrol_student,
)
from tests.support.factories import create_class, save_record


def apply_migration(revision, direction="upgrade"):
    """Run one function of `revision` on the current schema, in the session's transaction."""
    scripts = ScriptDirectory(current_app.extensions["migrate"].directory)
    with Operations.context(MigrationContext.configure(db.session.connection())):
        getattr(scripts.get_revision(revision).module, direction)()
    db.session.expire_all()


def read_risk_rollups():
    tables = (SchoolRiskRollup.__table__, ClassRiskRollup.__table__)
    return [sorted(db.session.execute(select(table))) for table in tables]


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


def test_0006_fills_the_risk_rollups_as_a_refresh_does(school, teacher, student, school_class):
    previous_class = create_class(school, [teacher], [student])
    create_result(create_assessed_assignment(previous_class, days_ago=7), student, 30)
    create_result(create_assessed_assignment(school_class, days_ago=7), student, 80)
    create_progress(create_assessed_assignment(school_class, days_ago=1), student)
    unenrol_student(previous_class, student)
    scan_source_changes()
    expected_rows = read_risk_rollups()
    apply_migration("0006", "downgrade")

    apply_migration("0006")

    assert [len(rows) for rows in expected_rows] == [1, 2]
    assert read_risk_rollups() == expected_rows
