"""Adds up performance rollups, and turns their sums into percentages."""

from collections.abc import Iterable
from typing import NamedTuple, TypeVar

from sqlalchemy import ColumnElement, FromClause, Label, SQLColumnExpression, func, select

from sunslate.analytics.models import PerformanceRollup
from sunslate.analytics.results import PERMILLE
from sunslate.extensions import db
from sunslate.percentages import calculate_percentage

Key = TypeVar("Key")


class Totals(NamedTuple):
    required_count: int = 0
    completed_count: int = 0
    result_count: int = 0
    result_permille_sum: int = 0

    @property
    def average_percent(self) -> float | None:
        return calculate_average(self.result_permille_sum, self.result_count)

    @property
    def completion_percent(self) -> float | None:
        return calculate_percentage(self.completed_count, self.required_count)


def calculate_average(result_permille_sum: int, result_count: int) -> float | None:
    return calculate_percentage(result_permille_sum, result_count * PERMILLE)


def add_totals(items: Iterable[Totals]) -> Totals:
    return Totals(*(sum(values) for values in zip(*items, strict=True)))


def build_sum_columns(source: FromClause) -> list[Label[int]]:
    """Return the sum of each column of `source` that is a field of `Totals`, in field order."""
    return [func.sum(source.c[name]).label(name) for name in Totals._fields]


def sum_rollups(
    model: type[PerformanceRollup],
    group_by: SQLColumnExpression[Key],
    *conditions: ColumnElement[bool],
) -> dict[Key, Totals]:
    rows = db.session.execute(
        select(group_by, *build_sum_columns(model.__table__)).where(*conditions).group_by(group_by)
    )
    return {key: Totals(*sums) for key, *sums in rows}
