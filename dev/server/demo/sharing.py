"""Plans that are shared with and by the demo teacher, and the library."""

from sqlalchemy import select

from dev.server.demo.schools import DemoClass
from sunslate.extensions import db
from sunslate.notifications.models import Notification, NotificationKind
from sunslate.plans.models import LessonPlan, PlanShare, SharePermission
from sunslate.schools.models import Membership, School

SHARED_WITH_DEMO_TEACHER = [
    ("Riverside School", "Force and motion", SharePermission.VIEW),
    ("Hillview School", "Quadratic equations", SharePermission.COPY),
    ("Lakeside School", "Ratio and proportion", SharePermission.COPY),
]
LIBRARY_TITLES_BY_SCHOOL = {
    "Riverside School": ["Pythagoras' theorem", "Photosynthesis", "Formal letters"],
    "Hillview School": ["Linear equations", "Cells and tissues"],
    "Lakeside School": ["Persuasive speeches"],
}


def share_plans(demo_classes: list[DemoClass]) -> None:
    demo_teacher, colleague = demo_classes[0].teacher, demo_classes[1].teacher
    for school_name, title, permission in SHARED_WITH_DEMO_TEACHER:
        share_plan(get_plan(school_name, title), demo_teacher, permission)
    share_plan(get_plan("Riverside School", "Linear equations"), colleague, SharePermission.VIEW)
    for school_name, titles in LIBRARY_TITLES_BY_SCHOOL.items():
        for title in titles:
            get_plan(school_name, title).is_in_library = True


def get_plan(school_name: str, title: str) -> LessonPlan:
    return db.session.scalars(
        select(LessonPlan)
        .join(LessonPlan.school)
        .where(School.name == school_name, LessonPlan.title == title)
    ).one()


def share_plan(plan: LessonPlan, recipient: Membership, permission: SharePermission) -> None:
    plan.shares.append(PlanShare(from_id=plan.owner_id, to_id=recipient.id, permission=permission))
    db.session.add(
        Notification(
            membership_id=recipient.id,
            kind=NotificationKind.PLAN_SHARED,
            subject_id=plan.id,
            subject_title=plan.title,
            source_name=plan.owner.display_name,
        )
    )
