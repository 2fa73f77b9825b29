"""Valid request bodies and paths. Keyword arguments override a body's fields."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from sunslate.clock import get_current_date, get_current_time
from tests.support.factories import MP4_CONTENT


def build_upload(content=MP4_CONTENT, file_name="lesson.mp4"):
    return {"file": (BytesIO(content), file_name)}


def build_activity_content(**overrides):
    return {
        "id": str(uuid4()),
        "phase": "home",
        "type": "preread",
        "title": "Equivalent fractions",
        "body": "<p>Multiply both parts by one number.</p>",
        **overrides,
    }


def build_plan_save(plan=None, **overrides):
    """Return a save that keeps the activities of `plan`, or creates a plan if it is None."""
    activities = plan.activities if plan else []
    return {
        "version": plan.version if plan else 0,
        "saveId": str(uuid4()),
        "title": "Fractions",
        "subject": "Maths",
        "grade": "8",
        "objectives": "",
        "activities": [build_activity_content(id=str(activity.id)) for activity in activities],
        **overrides,
    }


def build_assignment_creation(plan, *classes, **overrides):
    return {
        "planId": str(plan.id),
        "classIds": [str(school_class.id) for school_class in classes],
        "startDate": get_current_date(classes[0].school.timezone).isoformat(),
        "dueAt": (get_current_time() + timedelta(days=2)).isoformat(),
        **overrides,
    }


def build_progress_path(assignment, activity):
    return f"/assignments/{assignment.id}/activities/{activity.id}/progress"
