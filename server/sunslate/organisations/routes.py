from uuid import UUID

from apiflask import APIBlueprint

from sunslate.accounts.schemas import Account
from sunslate.accounts.sessions import renew_session
from sunslate.auth.access import get_current_session
from sunslate.organisations import service
from sunslate.organisations.access import get_managed_organisation, get_onboarding_user
from sunslate.organisations.schemas import (
    OrganisationCreation,
    OrganisationUpdate,
    SchoolContent,
    SchoolOverviewList,
)
from sunslate.schools.access import get_current_membership, get_school
from sunslate.schools.models import MANAGER_ROLES
from sunslate.schools.schemas import OrganisationSummary, SchoolSummary

blueprint = APIBlueprint("organisations", __name__)


@blueprint.post("/organisation")
@blueprint.input(OrganisationCreation, arg_name="creation")
@blueprint.output(Account, status_code=201)
def create_organisation(creation: OrganisationCreation) -> Account:
    service.create_organisation(get_onboarding_user(), creation)
    return renew_session(get_current_session())


@blueprint.patch("/organisation")
@blueprint.input(OrganisationUpdate, arg_name="changes")
@blueprint.output(OrganisationSummary)
def update_organisation(changes: OrganisationUpdate) -> OrganisationSummary:
    organisation = get_managed_organisation(get_current_membership())
    service.update_organisation(organisation, changes)
    return OrganisationSummary.model_validate(organisation)


@blueprint.get("/schools")
@blueprint.output(SchoolOverviewList)
def list_schools() -> SchoolOverviewList:
    organisation = get_managed_organisation(get_current_membership())
    return SchoolOverviewList(items=service.list_school_overviews(organisation))


@blueprint.post("/schools")
@blueprint.input(SchoolContent, arg_name="content")
@blueprint.output(SchoolSummary, status_code=201)
def create_school(content: SchoolContent) -> SchoolSummary:
    organisation = get_managed_organisation(get_current_membership())
    return SchoolSummary.model_validate(service.create_school(organisation, content))


@blueprint.put("/schools/<uuid:school_id>")
@blueprint.input(SchoolContent, arg_name="content")
@blueprint.output(SchoolSummary)
def update_school(school_id: UUID, content: SchoolContent) -> SchoolSummary:
    school = get_school(get_current_membership(), school_id, *MANAGER_ROLES)
    service.update_school(school, content)
    return SchoolSummary.model_validate(school)
