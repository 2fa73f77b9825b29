"""Grades, subjects and terms: free text that a school spells one way, so reports do not split."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from sunslate.classes.models import Class
from sunslate.classes.schemas import SchoolLabels
from sunslate.extensions import db


def get_school_labels(school_id: UUID, excluded_class_id: UUID | None = None) -> SchoolLabels:
    rows = db.session.execute(
        select(Class.grade, Class.subject, Class.term)
        .where(Class.school_id == school_id, Class.id != excluded_class_id)
        .distinct()
    ).all()
    return SchoolLabels(
        # Shorter values first, so that grade 9 precedes grade 10.
        grades=sorted({row.grade for row in rows if row.grade}, key=lambda text: (len(text), text)),
        subjects=sorted({row.subject for row in rows if row.subject}),
        terms=sorted({row.term for row in rows if row.term}),
    )


def match_label(label: str, existing_labels: Iterable[str]) -> str:
    """Return the item of `existing_labels` that equals `label` ignoring case, or else `label`."""
    matches = (existing for existing in existing_labels if existing.casefold() == label.casefold())
    return next(matches, label)
