"""The demo organisation with its schools, members and classes."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import time, timedelta
from itertools import product
from pathlib import Path
from random import Random

from werkzeug.security import generate_password_hash

from sunslate.auth.models import User
from sunslate.classes.models import Class, Enrolment, TimetableSlot
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import (
    Membership,
    MembershipStatus,
    Organisation,
    OrganisationType,
    Role,
    School,
)

LOGINS = json.loads((Path(__file__).parents[2] / "logins.json").read_text())
NAMES = json.loads(Path(__file__).with_name("names.json").read_text())

COMPLETION_RATE_BY_SCHOOL = {
    "Riverside School": 0.9,
    "Hillview School": 0.82,
    "Lakeside School": 0.7,
}
SUBJECTS = ["Maths", "Science", "English"]
SECTIONS = ["8A", "8B", "9A"]
PERIODS = [(time(9), time(9, 45)), (time(11, 15), time(12)), (time(13, 30), time(14, 15))]
ENROLMENT_AGE = timedelta(days=200)


@dataclass
class DemoClass:
    school_class: Class
    teacher: Membership
    students: list[Membership]
    completion_rate: float


def is_demo_student(student: Membership) -> bool:
    return bool(student.email == LOGINS["users"]["student"]["email"])


def group_by_teacher(demo_classes: list[DemoClass]) -> dict[Membership, list[DemoClass]]:
    classes_by_teacher: dict[Membership, list[DemoClass]] = {}
    for demo_class in demo_classes:
        classes_by_teacher.setdefault(demo_class.teacher, []).append(demo_class)
    return classes_by_teacher


class MemberFactory:
    """Creates members with distinct names. The first of each role is that role's demo login."""

    def __init__(self, random: Random) -> None:
        names = [f"{first} {last}" for first, last in product(NAMES["first"], NAMES["last"])]
        random.shuffle(names)
        self.names: Iterator[str] = iter(names)
        self.unused_logins = dict(LOGINS["users"])
        self.password_hash = generate_password_hash(LOGINS["password"])

    def create_user(self, login_key: str) -> User:
        name = next(self.names)
        generated = {"name": name, "email": f"{name.lower().replace(' ', '.')}@horizon.example"}
        user = User(
            **self.unused_logins.pop(login_key, generated), password_hash=self.password_hash
        )
        db.session.add(user)
        return user

    def create_member(self, school: School, role: Role) -> Membership:
        user = self.create_user(role)
        membership = Membership(
            user=user,
            organisation=school.organisation,
            school=None if role is Role.GROUP_MANAGER else school,
            role=role,
            display_name=user.name,
            email=user.email,
            status=MembershipStatus.ACTIVE,
        )
        db.session.add(membership)
        return membership


def create_school_group(random: Random) -> list[DemoClass]:
    """Return the classes. The first is the demo teacher's, and has the demo student."""
    members = MemberFactory(random)
    members.create_user("noSchool")
    group = Organisation(name="Horizon Schools", type=OrganisationType.GROUP, group_sharing=True)
    demo_classes = []
    for name in COMPLETION_RATE_BY_SCHOOL:
        school = School(organisation=group, name=name, timezone="Asia/Kolkata")
        members.create_member(school, Role.SCHOOL_MANAGER)
        members.create_member(school, Role.VIEWER)
        demo_classes += create_classes(random, members, school)
    members.create_member(school, Role.GROUP_MANAGER)
    return demo_classes


def create_classes(random: Random, members: MemberFactory, school: School) -> list[DemoClass]:
    teachers = [members.create_member(school, Role.TEACHER) for _ in SUBJECTS]
    demo_classes = []
    for section_index, section in enumerate(SECTIONS):
        students = [
            members.create_member(school, Role.STUDENT) for _ in range(random.randint(26, 32))
        ]
        for subject_index, (subject, teacher) in enumerate(zip(SUBJECTS, teachers, strict=True)):
            school_class = Class(
                school=school,
                code=f"{subject} {section}",
                grade=section[0],
                subject=subject,
                term="Term 2",
                teachers=[teacher],
                timetable=build_timetable((section_index + subject_index) % len(PERIODS)),
            )
            add_class(school_class, students)
            completion_rate = COMPLETION_RATE_BY_SCHOOL[school.name]
            demo_classes.append(DemoClass(school_class, teacher, students, completion_rate))
    return demo_classes


def build_timetable(period_index: int) -> list[TimetableSlot]:
    """Use all seven days, so that "Today's classes" has content whenever the demo is opened."""
    start_time, end_time = PERIODS[period_index]
    return [
        TimetableSlot(weekday=weekday, start_time=start_time, end_time=end_time)
        for weekday in range(1, 8)
    ]


def add_class(school_class: Class, students: list[Membership]) -> None:
    db.session.add(school_class)
    db.session.flush()
    enrolled_at = get_current_time() - ENROLMENT_AGE
    db.session.add_all(
        Enrolment(class_id=school_class.id, student_id=student.id, enrolled_at=enrolled_at)
        for student in students
    )
