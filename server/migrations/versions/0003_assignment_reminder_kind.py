"""Rename the notification kind `homeworkReminder` to `assignmentReminder`."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def rename_kind(old_kind: str, new_kind: str) -> None:
    for table_name in ("notifications", "notification_preferences"):
        table = sa.table(table_name, sa.column("kind"))
        op.execute(table.update().where(table.c.kind == old_kind).values(kind=new_kind))


def upgrade() -> None:
    rename_kind("homeworkReminder", "assignmentReminder")


def downgrade() -> None:
    rename_kind("assignmentReminder", "homeworkReminder")
