"""Writes the result of a rollup query over the stale rows of its table."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, except_, select, tuple_, union
from sqlalchemy.dialects.postgresql import insert

from sunslate.analytics.models import StudentRollup
from sunslate.analytics.rollup_queries import RollupQuery
from sunslate.extensions import db
from sunslate.orm import Base


def replace_rows(model: type[Base], is_stale: ColumnElement[bool], source: RollupQuery) -> None:
    db.session.execute(delete(model).where(is_stale).execution_options(synchronize_session=False))
    db.session.execute(insert(model).from_select(source.selected_columns.keys(), source))


def merge_student_rollups(is_stale: ColumnElement[bool], source: RollupQuery) -> set[UUID]:
    """Like `replace_rows`, but write only the rows that differ, and return their students.

    One submission makes its whole assignment stale, but changes the row of one student.
    PostgreSQL compares the rows in memory, so this does not suit a whole table.
    """
    table, key = StudentRollup.__table__, ("assignment_id", "student_id")
    fresh = source.cte("fresh")
    names = tuple(fresh.c.keys())
    stored = select(table).where(is_stale).cte("stored")
    obsolete_keys = except_(select(*stored.c[key]), select(*fresh.c[key]))
    deletion = delete(StudentRollup).where(tuple_(*table.c[key]).in_(obsolete_keys))
    changed_rows = except_(select(fresh), select(*stored.c[names]))
    insertion = insert(StudentRollup).from_select(names, changed_rows)
    upsert = insertion.on_conflict_do_update(index_elements=key, set_=insertion.excluded)
    writes = [write.returning(StudentRollup.student_id).cte() for write in (deletion, upsert)]
    return set(db.session.scalars(union(*(select(write) for write in writes))))
