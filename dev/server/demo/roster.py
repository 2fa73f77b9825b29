"""Pending invitations and last term's class, for the Roster's Invited and Archived lists."""

from datetime import timedelta

from dev.server.demo.schools import DemoClass, add_class
from sunslate.accounts.invitations import invite_memberships
from sunslate.classes.models import Class
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.roster.members.service import build_membership
from sunslate.schools.models import Role

INVITEES = [
    (Role.TEACHER, "Lakshmi Narayan", "lakshmi@horizon.example"),
    (Role.TEACHER, "Joseph Mathew", "joseph@horizon.example"),
    (Role.VIEWER, "Sunita Bhatt", "sunita@horizon.example"),
]
ARCHIVE_AGE = timedelta(days=100)


def extend_roster(demo_class: DemoClass) -> None:
    school = demo_class.school_class.school
    members = [build_membership(school, *invitee, external_id=None) for invitee in INVITEES]
    db.session.add_all(members)
    invite_memberships(members)
    archived_class = Class(
        school=school,
        code="Maths 8A",
        grade="8",
        subject="Maths",
        term="Term 1",
        teachers=[demo_class.teacher],
        archived_at=get_current_time() - ARCHIVE_AGE,
    )
    add_class(archived_class, demo_class.students)
