"""What a report covers, as SQL conditions. `access.py` creates a scope for a membership."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, or_, select, true

from sunslate.analytics.date_ranges import ReportDateRange
from sunslate.analytics.models import PerformanceRollup
from sunslate.classes.models import Class
from sunslate.clock import get_current_date
from sunslate.schools.models import School


@dataclass(frozen=True)
class ReportScope:
    """The assignments that start in `date_range`, in classes that match `class_conditions`."""

    schools: Sequence[School]
    date_range: ReportDateRange
    class_conditions: Sequence[ColumnElement[bool]]

    @property
    def school_ids(self) -> list[UUID]:
        return [school.id for school in self.schools]

    @property
    def is_single_school(self) -> bool:
        return len(self.schools) == 1

    @property
    def previous(self) -> "ReportScope":
        return replace(self, date_range=self.date_range.previous)

    @property
    def with_previous(self) -> "ReportScope":
        return replace(
            self,
            date_range=ReportDateRange(
                self.date_range.previous.start_date, self.date_range.end_date
            ),
        )

    def split_by_current_date(self) -> dict[date, "ReportScope"]:
        """Return a scope of the schools that share each date, which depends on the time zone."""
        schools_by_date = defaultdict(list)
        for school in self.schools:
            schools_by_date[get_current_date(school.timezone)].append(school)
        return {today: replace(self, schools=schools) for today, schools in schools_by_date.items()}

    def select_class_ids(self) -> Select[UUID]:
        return (
            select(Class.id)
            .where(Class.school_id.in_(self.school_ids), *self.class_conditions)
            .correlate(None)
        )

    def match_rollups(self, model: type[PerformanceRollup]) -> ColumnElement[bool]:
        """Match the scope's rows, except of assignments that have not started in their school."""
        start_date, end_date = self.date_range.start_date, self.date_range.end_date
        date_conditions = [
            and_(
                model.school_id.in_(part.school_ids),
                model.start_date.between(start_date, min(end_date, today)),
            )
            for today, part in self.split_by_current_date().items()
        ]
        return and_(
            or_(false(), *date_conditions),
            model.class_id.in_(self.select_class_ids()) if self.class_conditions else true(),
        )
