"""Grades and subjects across schools, which may spell one value in different cases."""

from collections.abc import Iterable, Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute

from sunslate.analytics.schemas import FilterOptions
from sunslate.classes.labels import match_label
from sunslate.classes.models import Class
from sunslate.extensions import db
from sunslate.schools.models import School


def list_filter_options(schools: Sequence[School]) -> FilterOptions:
    return FilterOptions(
        # Shorter values first, so that grade 9 precedes grade 10.
        grades=sorted(list_labels(Class.grade, schools), key=len),
        subjects=list_labels(Class.subject, schools),
    )


def list_spellings(column: InstrumentedAttribute[str], schools: Iterable[School]) -> list[str]:
    is_in_schools = Class.school_id.in_([school.id for school in schools])
    return sorted(db.session.scalars(select(column).where(is_in_schools, column != "").distinct()))


def list_labels(column: InstrumentedAttribute[str], schools: Iterable[School]) -> list[str]:
    """List one spelling of each value of `column`."""
    spellings = list_spellings(column, schools)
    return sorted({match_label(spelling, spellings) for spelling in spellings}, key=str.casefold)


def match_any_spelling(
    column: InstrumentedAttribute[str], label: str, schools: Iterable[School]
) -> ColumnElement[bool]:
    """Compare with a list, because the planner has no statistics for `lower(column)`."""
    spellings = list_spellings(column, schools)
    return column.in_([text for text in spellings if text.casefold() == label.casefold()])
