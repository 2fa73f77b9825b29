from sunslate.schools.models import MANAGER_ROLES, Role
from tests.access.scenario import Target, define_access, select_school_actors


@define_access(
    "GET /schools/{school_id}/labels",
    Target.RECORD,
    select_school_actors(Role.TEACHER, *MANAGER_ROLES),
)
def build_labels_request(scenario):
    return {"path": f"/schools/{scenario.school.id}/labels"}
