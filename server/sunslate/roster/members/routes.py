from uuid import UUID

from apiflask import APIBlueprint

from sunslate.http import NO_CONTENT
from sunslate.roster import access
from sunslate.roster.members import listing, removal, service
from sunslate.roster.members.schemas import (
    InvitationResend,
    InvitationResendResult,
    MemberDetail,
    MemberPage,
    MemberPageQuery,
    MemberRemoval,
    MemberSave,
    MemberSummary,
)
from sunslate.schools.access import get_current_membership

blueprint = APIBlueprint("roster_members", __name__, url_prefix="/schools/<uuid:school_id>")


@blueprint.get("/members")
@blueprint.input(MemberPageQuery, location="query", arg_name="query")
@blueprint.output(MemberPage)
def list_members(school_id: UUID, query: MemberPageQuery) -> MemberPage:
    school = access.get_managed_school(get_current_membership(), school_id)
    return listing.list_members(school, query)


@blueprint.post("/members")
@blueprint.input(MemberSave, arg_name="save")
@blueprint.output(MemberSummary, status_code=201)
def create_member(school_id: UUID, save: MemberSave) -> MemberSummary:
    manager = get_current_membership()
    school = access.lock_managed_school(manager, school_id)
    return MemberSummary.model_validate(service.create_member(manager, school, save))


@blueprint.get("/members/<uuid:membership_id>")
@blueprint.output(MemberDetail)
def read_member(school_id: UUID, membership_id: UUID) -> MemberDetail:
    manager = get_current_membership()
    school = access.get_managed_school(manager, school_id)
    return listing.build_member_detail(manager, school, access.get_member(school, membership_id))


@blueprint.put("/members/<uuid:membership_id>")
@blueprint.input(MemberSave, arg_name="save")
@blueprint.output(MemberSummary)
def update_member(school_id: UUID, membership_id: UUID, save: MemberSave) -> MemberSummary:
    manager = get_current_membership()
    school = access.lock_managed_school(manager, school_id)
    member = access.lock_editable_member(manager, school, membership_id)
    service.update_member(manager, school, member, save)
    return MemberSummary.model_validate(member)


@blueprint.delete("/members/<uuid:membership_id>")
@blueprint.input(MemberRemoval, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
def remove_member(school_id: UUID, membership_id: UUID, query: MemberRemoval) -> str:
    """Remove the member, and give its plans to the teacher `planRecipientId` if that is set."""
    manager = get_current_membership()
    school = access.lock_managed_school(manager, school_id)
    member = access.lock_editable_member(manager, school, membership_id)
    removal.remove_member(school, member, query.plan_recipient_id)
    return NO_CONTENT


@blueprint.post("/invitations")
@blueprint.input(InvitationResend, arg_name="resend")
@blueprint.output(InvitationResendResult)
def resend_invitations(school_id: UUID, resend: InvitationResend) -> InvitationResendResult:
    manager = get_current_membership()
    school = access.lock_managed_school(manager, school_id)
    invitation_count = service.resend_invitations(manager, school, resend.membership_ids)
    return InvitationResendResult(invitation_count=invitation_count)
