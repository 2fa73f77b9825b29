"""Index memberships by role, so that listing a group's teachers does not scan its students."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index("ix_memberships_role_school_id", "memberships", ["role", "school_id"])


def downgrade() -> None:
    op.drop_index("ix_memberships_role_school_id")
