"""Store each student's running risk margins, so that a count reads about one row per student."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

# The first column and `student_id` are the primary key.
KEY_COLUMNS_BY_TABLE = {
    "school_risk_rollups": ["school_id"],
    "class_risk_rollups": ["class_id", "school_id"],
}

FILL_TABLE = """
    INSERT INTO {table}
        ({key}, student_id, is_enrolled, start_dates, average_margins, completion_margins)
    SELECT {key}, student_id, bool_or(is_enrolled), array_agg(start_date ORDER BY start_date),
           array_agg(average ORDER BY start_date), array_agg(completion ORDER BY start_date)
    FROM (
        SELECT {key}, student_id, start_date, bool_or(is_enrolled) AS is_enrolled,
               sum(sum(average)) OVER earlier_days AS average,
               sum(sum(completion)) OVER earlier_days AS completion
        FROM (
            SELECT school_id, class_id, student_id, start_date, false AS is_enrolled,
                   result_permille_sum - result_count * 500 AS average,
                   completed_count * 100 - required_count * 60 AS completion
            FROM student_rollups
            UNION ALL
            SELECT school_id, class_id, student_id, '0001-01-01', unenrolled_at IS NULL, 0, 0
            FROM enrolments JOIN classes ON classes.id = class_id
        ) AS margins
        GROUP BY {key}, student_id, start_date
        WINDOW earlier_days AS (PARTITION BY {key}, student_id ORDER BY start_date)
    ) AS days
    GROUP BY {key}, student_id
"""


def upgrade() -> None:
    op.create_index("ix_student_rollups_due_at", "student_rollups", ["due_at"])
    for table, key_columns in KEY_COLUMNS_BY_TABLE.items():
        op.create_table(
            table,
            *(sa.Column(name, sa.Uuid(), nullable=False) for name in [*key_columns, "student_id"]),
            sa.Column("is_enrolled", sa.Boolean(), nullable=False),
            sa.Column("start_dates", sa.ARRAY(sa.Date()), nullable=False),
            sa.Column("average_margins", sa.ARRAY(sa.Integer()), nullable=False),
            sa.Column("completion_margins", sa.ARRAY(sa.Integer()), nullable=False),
            sa.PrimaryKeyConstraint(key_columns[0], "student_id", name=f"pk_{table}"),
        )
        op.execute(FILL_TABLE.format(table=table, key=", ".join(key_columns)))
        op.create_index(f"ix_{table}_student_id", table, ["student_id"])
        op.execute(f"ANALYZE {table}")
    # Only the at-risk figures read this index.
    op.drop_index("ix_enrolments_ended")


def downgrade() -> None:
    op.create_index(
        "ix_enrolments_ended",
        "enrolments",
        ["class_id", "student_id"],
        postgresql_where=sa.text("unenrolled_at IS NOT NULL"),
    )
    for table in KEY_COLUMNS_BY_TABLE:
        op.drop_table(table)
    op.drop_index("ix_student_rollups_due_at")
