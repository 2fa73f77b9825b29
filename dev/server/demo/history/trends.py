"""What the dashboard should reveal: Hillview is improving, and Lakeside's Maths is slipping."""

from typing import NamedTuple

from sunslate.classes.models import Class

TERM_DAYS = 150


class Trend(NamedTuple):
    """A probability that changes linearly over the term."""

    first_day: float
    today: float

    def get_probability(self, days_ago: int) -> float:
        return self.today + (self.first_day - self.today) * days_ago / TERM_DAYS


class ClassTrends(NamedTuple):
    accuracy: Trend
    completion: Trend
    teacher_activity: Trend


TRENDS_BY_SCHOOL = {
    "Riverside School": ClassTrends(Trend(0.75, 0.81), Trend(0.9, 0.95), Trend(0.85, 0.95)),
    "Hillview School": ClassTrends(Trend(0.58, 0.8), Trend(0.72, 0.93), Trend(0.45, 0.9)),
    "Lakeside School": ClassTrends(Trend(0.64, 0.69), Trend(0.78, 0.82), Trend(0.6, 0.65)),
}
LAKESIDE_MATHS_TRENDS = ClassTrends(Trend(0.7, 0.48), Trend(0.8, 0.58), Trend(0.6, 0))


def get_class_trends(school_class: Class) -> ClassTrends:
    if (school_class.school.name, school_class.subject) == ("Lakeside School", "Maths"):
        return LAKESIDE_MATHS_TRENDS
    return TRENDS_BY_SCHOOL[school_class.school.name]
