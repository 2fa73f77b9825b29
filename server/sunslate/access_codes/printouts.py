"""Links to printable sheets. A browser has no bearer token, so the link is signed instead."""

from datetime import timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer
from pydantic import BaseModel

from sunslate.access_codes.access import (
    get_access_code,
    list_class_access_codes,
    list_unenrolled_access_codes,
)
from sunslate.access_codes.models import AccessCode
from sunslate.access_codes.schemas import PrintoutRequest, PrintoutScope
from sunslate.auth.models import AuthSession
from sunslate.config import get_settings
from sunslate.errors import NotFoundError
from sunslate.extensions import db
from sunslate.schools.access import get_session_membership

LINK_LIFETIME = timedelta(minutes=10)


class PrintoutGrant(BaseModel):
    """The signed content of a link."""

    session_id: UUID
    membership_id: UUID
    printout: PrintoutRequest


def create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key.get_secret_value(), salt="printout")


def build_printout_url(grant: PrintoutGrant) -> str:
    token = create_serializer().dumps(grant.model_dump(mode="json"))
    return get_settings().build_public_url(f"/access-codes/printouts/{token}")


def parse_grant(token: str) -> PrintoutGrant:
    try:
        content = create_serializer().loads(token, max_age=int(LINK_LIFETIME.total_seconds()))
    except BadData as error:
        raise NotFoundError("The token is not valid or has expired") from error
    return PrintoutGrant.model_validate(content)


def list_granted_codes(grant: PrintoutGrant) -> list[AccessCode]:
    """Authorise `grant` anew, so that a link in a browser's history ends with its session."""
    session = db.session.get(AuthSession, grant.session_id)
    if session is None:
        raise NotFoundError("The session that requested the printout has ended")
    membership = get_session_membership(session, str(grant.membership_id))
    target_id = grant.printout.target_id
    match grant.printout.scope:
        case PrintoutScope.STUDENT:
            return [get_access_code(membership, target_id)]
        case PrintoutScope.CLASS:
            return list_class_access_codes(membership, target_id)
        case PrintoutScope.UNENROLLED:
            return list_unenrolled_access_codes(membership, target_id)
