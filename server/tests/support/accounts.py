"""Factories of people who have no account: invited ones, and students with an access code."""

from uuid import uuid4

from sunslate.access_codes.codes import derive_code
from sunslate.access_codes.models import AccessCode
from sunslate.access_codes.service import issue_access_codes
from sunslate.extensions import db
from sunslate.schools.models import Membership, MembershipStatus, Role
from tests.support.factories import create_enrolment, save_record


def create_invited_membership(school, **overrides):
    defaults = {
        "org_id": school.org_id,
        "school_id": school.id,
        "role": Role.TEACHER,
        "display_name": "Nisha Verma",
        "email": f"{uuid4().hex[:12]}@school.example",
        "status": MembershipStatus.INVITED,
    }
    return save_record(Membership, defaults, overrides)


def create_student_with_code(school_class, display_name="Kabir Shah"):
    student = create_invited_membership(
        school_class.school,
        role=Role.STUDENT,
        display_name=display_name,
        email=None,
        status=MembershipStatus.ACTIVE,
    )
    issue_access_codes([student])
    create_enrolment(school_class, student)
    return student


def get_code(student):
    return derive_code(db.session.get(AccessCode, student.id).seed)
