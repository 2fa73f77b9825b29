from flask import Blueprint

from sunslate.auth.access import allow_anonymous
from sunslate.schools.models import Role
from tests.support.factories import (
    PASSWORD,
    create_class,
    create_membership,
    create_school,
    create_session_token,
    create_user,
)

blueprint = Blueprint("e2e_schools", __name__)

MEMBERS = {
    "teacher": (Role.TEACHER, "Meera Iyer"),
    "colleague": (Role.TEACHER, "Vikram Sethi"),
    "student": (Role.STUDENT, "Anaya Rao"),
    "classmate": (Role.STUDENT, "Dev Kapoor"),
    "manager": (Role.SCHOOL_MANAGER, "Rohan Das"),
    "groupManager": (Role.GROUP_MANAGER, "Kavita Menon"),
    "viewer": (Role.VIEWER, "Farah Khan"),
}


def describe_member(membership):
    return {
        "membershipId": membership.id,
        "name": membership.display_name,
        "email": membership.email,
        "password": PASSWORD,
        "token": create_session_token(membership.user),
    }


@blueprint.post("/e2e/schools")
@allow_anonymous
def create_test_school():
    """Create an organisation for one test: one school, its members and the class Maths 8A."""
    school = create_school(name="Riverside School")
    members = {
        key: create_membership(school, role, create_user(name=name))
        for key, (role, name) in MEMBERS.items()
    }
    students = [members["student"], members["classmate"]]
    school_class = create_class(school, [members["teacher"]], students, code="8A")
    return {
        "schoolId": school.id,
        "classId": school_class.id,
        **{key: describe_member(membership) for key, membership in members.items()},
    }
