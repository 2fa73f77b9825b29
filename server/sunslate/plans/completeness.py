"""What a plan must contain before students see it."""

from collections.abc import Iterable

from sunslate.assessments.completeness import list_incomplete_fields
from sunslate.errors import FieldError, InvalidInputError
from sunslate.plans.models import Activity, ActivityType, LessonPlan
from sunslate.plans.rich_text import has_visible_text


def require_complete_plan(plan: LessonPlan, activities: Iterable[Activity]) -> None:
    """Raise `plan_incomplete`, naming every missing field of `plan` and of `activities`."""
    missing_fields = []
    if not plan.title:
        missing_fields.append("title")
    if not plan.activities:
        missing_fields.append("activities")
    for activity in activities:
        if not activity.title:
            missing_fields.append(f"activities.{activity.id}.title")
        if not has_content(activity):
            missing_fields.append(f"activities.{activity.id}.content")
        if activity.assessment:
            question_fields = list_incomplete_fields(activity.assessment)
            missing_fields += [f"activities.{activity.id}.{field}" for field in question_fields]
    if missing_fields:
        raise InvalidInputError(
            "plan_incomplete",
            "A published plan requires a title and at least one activity, each complete",
            [FieldError(field=field, message="Required") for field in missing_fields],
        )


def has_content(activity: Activity) -> bool:
    match activity.type:
        case ActivityType.VIDEO | ActivityType.IMAGE:
            return activity.media is not None
        case ActivityType.PREREAD:
            return activity.media is not None or has_visible_text(activity.body)
        case ActivityType.SNAPSHOT:
            return activity.snapshot is not None
        case ActivityType.LINK:
            return activity.link_url is not None
        case ActivityType.ASSESSMENT:
            return activity.assessment is not None and activity.assessment.max_score > 0
