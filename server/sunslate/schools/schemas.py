from uuid import UUID

from sunslate.schemas import ResponseModel
from sunslate.schools.models import MembershipStatus, OrganisationType, Role


class OrganisationSummary(ResponseModel):
    id: UUID
    name: str
    type: OrganisationType
    group_sharing: bool


class SchoolSummary(ResponseModel):
    id: UUID
    org_id: UUID
    name: str
    timezone: str


class MembershipName(ResponseModel):
    id: UUID
    display_name: str


class OwnMembership(MembershipName):
    user_id: UUID | None
    org_id: UUID
    school_id: UUID | None
    role: Role
    email: str | None
    status: MembershipStatus
    organisation: OrganisationSummary
    school: SchoolSummary | None
    schools: list[SchoolSummary]
