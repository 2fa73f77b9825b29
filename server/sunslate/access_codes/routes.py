from uuid import UUID

from apiflask import APIBlueprint

from sunslate.access_codes import printouts, service
from sunslate.access_codes.access import get_access_code, list_class_access_codes
from sunslate.access_codes.schemas import (
    AccessCodeCredentials,
    AccessCodeDetail,
    AccessCodeHolderList,
    PrintoutLink,
    PrintoutRequest,
)
from sunslate.accounts.rate_limits import limit_failures_per_ip_address
from sunslate.accounts.schemas import SignInResult
from sunslate.accounts.sessions import start_session
from sunslate.auth.access import allow_anonymous, get_current_session
from sunslate.errors import ConflictError
from sunslate.schools.access import get_current_membership

blueprint = APIBlueprint("access_codes", __name__)


@blueprint.post("/auth/sign-in/access-code")
@allow_anonymous
@limit_failures_per_ip_address
@blueprint.input(AccessCodeCredentials, arg_name="credentials")
@blueprint.output(SignInResult)
def sign_in_with_access_code(credentials: AccessCodeCredentials) -> SignInResult:
    return start_session(membership_id=service.authenticate_student(credentials.code).id)


@blueprint.get("/students/<uuid:student_id>/access-code")
@blueprint.output(AccessCodeDetail)
def read_access_code(student_id: UUID) -> AccessCodeDetail:
    return service.reveal_access_code(get_access_code(get_current_membership(), student_id))


@blueprint.post("/students/<uuid:student_id>/access-code")
@blueprint.output(AccessCodeDetail)
def reissue_access_code(student_id: UUID) -> AccessCodeDetail:
    """Replace the student's code, and revoke the sessions that the previous one started."""
    access_code = get_access_code(get_current_membership(), student_id)
    service.reissue_access_code(access_code)
    return service.reveal_access_code(access_code)


@blueprint.get("/classes/<uuid:class_id>/access-code-holders")
@blueprint.output(AccessCodeHolderList)
def list_access_code_holders(class_id: UUID) -> AccessCodeHolderList:
    access_codes = list_class_access_codes(get_current_membership(), class_id)
    return AccessCodeHolderList(items=[access_code.student for access_code in access_codes])


@blueprint.post("/access-codes/printouts")
@blueprint.input(PrintoutRequest, arg_name="printout")
@blueprint.output(PrintoutLink)
def create_printout_link(printout: PrintoutRequest) -> PrintoutLink:
    """Return a short-lived link to a sheet of the current codes. Printing changes no code."""
    grant = printouts.PrintoutGrant(
        session_id=get_current_session().id,
        membership_id=get_current_membership().id,
        printout=printout,
    )
    if not printouts.list_granted_codes(grant):
        raise ConflictError("no_access_codes", f"Scope {printout.scope} has no access code")
    return PrintoutLink(url=printouts.build_printout_url(grant))
