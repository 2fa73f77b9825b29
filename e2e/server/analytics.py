from flask import Blueprint

from sunslate.auth.access import allow_anonymous
from sunslate.classes.models import Class
from sunslate.extensions import db
from sunslate.schools.models import Role
from sunslate.usage.models import UsageEventKind
from tests.support.analytics_factories import (
    create_assessed_assignment,
    create_result,
    create_usage_event,
    enrol_new_student,
)
from tests.support.factories import create_class, create_membership, create_school

blueprint = Blueprint("e2e_analytics", __name__)


@blueprint.post("/e2e/classes/<uuid:class_id>/history")
@allow_anonymous
def create_history(class_id):
    """Give the class a result of 80%, and add a sister school with a result of 40%.

    That school's teacher, Omar Dsouza, was last active ten days ago.
    """
    school_class = db.session.get_one(Class, class_id)
    sister_school = create_school(school_class.school.organisation, name="Hillview School")
    teacher = create_membership(sister_school, Role.TEACHER, display_name="Omar Dsouza")
    sister_class = create_class(sister_school, [teacher], code="9B", grade="9", subject="Science")
    create_usage_event(teacher, UsageEventKind.SIGN_IN, days_ago=10)
    for assessed_class, name, percent in (
        (school_class, "Isha Shah", 80),
        (sister_class, "Zoya Ali", 40),
    ):
        student = enrol_new_student(assessed_class, name)
        create_result(create_assessed_assignment(assessed_class), student, percent)
    return {}
