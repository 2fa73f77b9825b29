from uuid import UUID

from apiflask import APIBlueprint

from sunslate.classes.labels import get_school_labels
from sunslate.classes.schemas import SchoolLabels
from sunslate.schools.access import get_current_membership, get_school
from sunslate.schools.models import MANAGER_ROLES, Role

blueprint = APIBlueprint("classes", __name__)


@blueprint.get("/schools/<uuid:school_id>/labels")
@blueprint.output(SchoolLabels)
def read_school_labels(school_id: UUID) -> SchoolLabels:
    school = get_school(get_current_membership(), school_id, Role.TEACHER, *MANAGER_ROLES)
    return get_school_labels(school.id)
