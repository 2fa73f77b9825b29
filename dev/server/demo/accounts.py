"""Students with access codes, and a user with two memberships."""

from sqlalchemy import select

from dev.server.demo.schools import LOGINS, DemoClass
from sunslate.access_codes.service import issue_access_codes
from sunslate.auth.models import User
from sunslate.extensions import db
from sunslate.schools.models import Membership, MembershipStatus, Role, School

ACCESS_CODE_COUNT = 5


def add_account_variants(demo_classes: list[DemoClass]) -> None:
    replace_users_with_codes(demo_classes[0].students[-ACCESS_CODE_COUNT:])
    add_school_manager_as_viewer(demo_classes[-1].school_class.school)


def replace_users_with_codes(students: list[Membership]) -> None:
    for student in students:
        db.session.delete(student.user)
        student.user = None
        student.email = None
    issue_access_codes(students)


def add_school_manager_as_viewer(school: School) -> None:
    email = LOGINS["users"]["schoolManager"]["email"]
    user = db.session.scalars(select(User).where(User.email == email)).one()
    db.session.add(
        Membership(
            user=user,
            org_id=school.org_id,
            school=school,
            role=Role.VIEWER,
            display_name=user.name,
            email=email,
            status=MembershipStatus.ACTIVE,
        )
    )
