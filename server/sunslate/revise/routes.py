from apiflask import APIBlueprint

from sunslate.revise import service
from sunslate.revise.schemas import ReviseClassList, RevisePage, ReviseQuery
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role

blueprint = APIBlueprint("revise", __name__)


@blueprint.get("/revise")
@blueprint.input(ReviseQuery, location="query", arg_name="query")
@blueprint.output(RevisePage)
def list_revise_items(query: ReviseQuery) -> RevisePage:
    student = get_current_membership()
    require_role(student, Role.STUDENT)
    return service.list_items(student, query)


@blueprint.get("/revise/classes")
@blueprint.output(ReviseClassList)
def list_revise_classes() -> ReviseClassList:
    student = get_current_membership()
    require_role(student, Role.STUDENT)
    return ReviseClassList(items=service.list_classes(student))
