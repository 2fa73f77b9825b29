"""Merges the material of several features into one feed, newest first."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import Select, literal, select, union_all

from sunslate.classes.access import is_class_student
from sunslate.classes.models import Class
from sunslate.extensions import db
from sunslate.revise import assignments, results, whiteboards
from sunslate.revise.schemas import ReviseContent, ReviseItem, RevisePage, ReviseQuery
from sunslate.schools.models import Membership


class ReviseSource(Protocol):
    """A module of this package that provides one kind of content."""

    def select_entries(self, student: Membership, search: str) -> Select[UUID, UUID, datetime]:
        """Select the id, class id and time of each readable record that matches `search`."""

    def load_contents(
        self, student: Membership, ids: Sequence[UUID]
    ) -> Mapping[UUID, ReviseContent]:
        """Return the content of each of `ids`, with a fixed number of SQL statements."""


SOURCES: list[ReviseSource] = [assignments, results, whiteboards]


def list_items(student: Membership, query: ReviseQuery) -> RevisePage:
    entries = union_all(
        *(
            source.select_entries(student, query.search).add_columns(literal(source_index))
            for source_index, source in enumerate(SOURCES)
        )
    ).subquery()
    entry_id, class_id, occurred_at, source_index = entries.columns
    statement = (
        select(
            Class,
            entry_id.label("entry_id"),
            occurred_at.label("occurred_at"),
            source_index.label("source_index"),
        )
        .join(entries, class_id == Class.id)
        .where(is_class_student(student, Class.id))
        .order_by(occurred_at.desc(), entry_id)
    )
    if query.class_id is not None:
        statement = statement.where(Class.id == query.class_id)
    rows, next_offset = query.split_rows(db.session.execute(query.limit_statement(statement)).all())

    contents: dict[UUID, ReviseContent] = {}
    for index, source in enumerate(SOURCES):
        if ids := [row.entry_id for row in rows if row.source_index == index]:
            contents.update(source.load_contents(student, ids))
    items = [
        ReviseItem(
            id=row.entry_id,
            occurred_at=row.occurred_at,
            school_class=row.Class,
            content=contents[row.entry_id],
        )
        for row in rows
    ]
    return RevisePage(items=items, next_offset=next_offset)


def list_classes(student: Membership) -> Sequence[Class]:
    """List the student's active classes, then the archived ones."""
    return db.session.scalars(
        select(Class)
        .where(is_class_student(student, Class.id))
        .order_by(Class.archived_at.desc().nulls_first(), Class.subject, Class.code)
    ).all()
