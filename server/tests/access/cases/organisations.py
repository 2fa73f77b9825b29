from uuid import uuid4

from sunslate.schools.models import MANAGER_ROLES, Role
from tests.access.scenario import Target, define_access, select_actors, select_school_actors

GROUP_MANAGERS = select_actors(Role.GROUP_MANAGER)


def build_school_content():
    return {"name": uuid4().hex, "timezone": "Asia/Kolkata"}


# Every actor already has a membership, which rules onboarding out.
@define_access("POST /organisation", Target.OWN_DATA, set())
def build_onboarding_request(_scenario):
    return {"path": "/organisation", "json": {"school": build_school_content()}}


@define_access("PATCH /organisation", Target.OWN_DATA, GROUP_MANAGERS)
def build_organisation_update_request(_scenario):
    return {"path": "/organisation", "json": {"groupSharing": True}}


@define_access("GET /schools", Target.OWN_DATA, GROUP_MANAGERS)
def build_school_list_request(_scenario):
    return {"path": "/schools"}


@define_access("POST /schools", Target.OWN_DATA, GROUP_MANAGERS)
def build_school_creation_request(_scenario):
    return {"path": "/schools", "json": build_school_content()}


@define_access("PUT /schools/{school_id}", Target.RECORD, select_school_actors(*MANAGER_ROLES))
def build_school_update_request(scenario):
    return {"path": f"/schools/{scenario.school.id}", "json": build_school_content()}
