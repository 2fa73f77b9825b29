"""Record every change to a source of the analytics rollups in `source_changes`."""

from typing import NamedTuple

from alembic import op

revision = "0002"
down_revision = "0001"


class Source(NamedTuple):
    """A change to `watched_columns` of a row that matches `row_condition` is recorded."""

    table: str
    scope: str
    id_column: str
    watched_columns: list[str]
    row_condition: str = "true"
    operations: tuple[str, ...] = ("insert", "update", "delete")


SOURCES = [
    Source(
        "submissions",
        "assignment",
        "assignment_id",
        ["assessment_id", "student_id", "status", "total_score", "max_score"],
        "{row}.status = 'released'",
    ),
    Source(
        "activity_progress",
        "assignment",
        "assignment_id",
        ["activity_id", "student_id", "completed_at"],
        "{row}.completed_at IS NOT NULL",
    ),
    Source("assignments", "assignment", "id", ["plan_id", "class_id", "start_date", "due_at"]),
    Source("enrolments", "class", "class_id", ["student_id", "enrolled_at", "unenrolled_at"]),
    Source(
        "activities",
        "plan",
        "plan_id",
        ["phase", "published_at", "removed_at"],
        "{row}.published_at IS NOT NULL",
    ),
    Source("assessments", "assessment", "id", ["closes_at"], operations=("update",)),
    Source("assessment_windows", "assignment", "assignment_id", ["closes_at"]),
    Source("assessment_overrides", "assignment", "assignment_id", ["closes_at"]),
    Source("schools", "school", "id", ["timezone"], operations=("update",)),
    # The rollups of usage events outlive them.
    Source(
        "usage_events",
        "usageEvent",
        "id",
        ["grade", "subject"],
        "{row}.role = 'teacher'",
        ("insert", "update"),
    ),
]

# The arguments are the scope and the id column. OLD is NULL for an insert, and NEW for a delete.
CREATE_FUNCTION = """
    CREATE FUNCTION record_source_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO source_changes (scope, record_id)
        SELECT DISTINCT TG_ARGV[0], (version ->> TG_ARGV[1])::uuid
        FROM (VALUES (to_jsonb(OLD)), (to_jsonb(NEW))) AS versions (version)
        WHERE version IS NOT NULL;
        RETURN NULL;
    END $$
"""


def create_trigger(source: Source, operation: str, condition: str) -> None:
    op.execute(f"""
        CREATE TRIGGER record_source_{operation} AFTER {operation} ON {source.table}
        FOR EACH ROW WHEN ({condition})
        EXECUTE FUNCTION record_source_change('{source.scope}', '{source.id_column}')
    """)


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)
    for source in SOURCES:
        old_matches = source.row_condition.format(row="OLD")
        new_matches = source.row_condition.format(row="NEW")
        has_changed = " OR ".join(
            f"OLD.{column} IS DISTINCT FROM NEW.{column}"
            for column in [source.id_column, *source.watched_columns]
        )
        conditions = {
            "insert": new_matches,
            "update": f"({old_matches} OR {new_matches}) AND ({has_changed})",
            "delete": old_matches,
        }
        for operation in source.operations:
            create_trigger(source, operation, conditions[operation])


def downgrade() -> None:
    op.execute("DROP FUNCTION record_source_change CASCADE")
