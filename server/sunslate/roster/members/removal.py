from uuid import UUID

from sqlalchemy import update

from sunslate.errors import InvalidInputError
from sunslate.extensions import db
from sunslate.plans.models import LessonPlan
from sunslate.roster.access import get_member
from sunslate.roster.members.service import end_role
from sunslate.schools.models import Membership, MembershipStatus, Role, School


def remove_member(school: School, member: Membership, plan_recipient_id: UUID | None) -> None:
    """End the access of `member`. Its row remains, because results and plans refer to it."""
    if plan_recipient_id:
        transfer_plans(member, get_member(school, plan_recipient_id))
    end_role(school, member)
    member.status = MembershipStatus.REMOVED


def transfer_plans(owner: Membership, recipient: Membership) -> None:
    if recipient.role is not Role.TEACHER or recipient.status is not MembershipStatus.ACTIVE:
        raise InvalidInputError("invalid_plan_recipient", "planRecipientId is no active teacher")
    if recipient is owner:
        raise InvalidInputError("invalid_plan_recipient", "planRecipientId is the removed member")
    db.session.execute(
        update(LessonPlan).where(LessonPlan.owner_id == owner.id).values(owner_id=recipient.id)
    )
