"""Index the ended enrolments, whose students the at-risk figures exclude."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_enrolments_ended",
        "enrolments",
        ["class_id", "student_id"],
        postgresql_where=sa.text("unenrolled_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_enrolments_ended")
