from uuid import UUID

from apiflask import APIBlueprint

from sunslate.classes.models import Class
from sunslate.roster import access
from sunslate.roster.classes import listing, service
from sunslate.roster.classes.schemas import (
    ClassCopy,
    ClassSave,
    RosterClass,
    RosterClassDetail,
    RosterClassPage,
    RosterClassQuery,
)
from sunslate.schools.access import get_current_membership

blueprint = APIBlueprint("roster_classes", __name__, url_prefix="/schools/<uuid:school_id>")


def lock_class(school_id: UUID, class_id: UUID) -> Class:
    school = access.lock_managed_school(get_current_membership(), school_id)
    return access.get_school_class(school, class_id)


@blueprint.get("/classes")
@blueprint.input(RosterClassQuery, location="query", arg_name="query")
@blueprint.output(RosterClassPage)
def list_roster_classes(school_id: UUID, query: RosterClassQuery) -> RosterClassPage:
    school = access.get_managed_school(get_current_membership(), school_id)
    return listing.list_classes(school, query)


@blueprint.post("/classes")
@blueprint.input(ClassSave, arg_name="save")
@blueprint.output(RosterClass, status_code=201)
def create_class(school_id: UUID, save: ClassSave) -> RosterClass:
    school = access.lock_managed_school(get_current_membership(), school_id)
    return RosterClass.model_validate(service.create_class(school, save))


@blueprint.get("/classes/<uuid:class_id>")
@blueprint.output(RosterClassDetail)
def read_roster_class(school_id: UUID, class_id: UUID) -> RosterClassDetail:
    school = access.get_managed_school(get_current_membership(), school_id)
    return listing.build_class_detail(access.get_school_class(school, class_id))


@blueprint.put("/classes/<uuid:class_id>")
@blueprint.input(ClassSave, arg_name="save")
@blueprint.output(RosterClass)
def update_class(school_id: UUID, class_id: UUID, save: ClassSave) -> RosterClass:
    school_class = lock_class(school_id, class_id)
    service.update_class(school_class, save)
    return RosterClass.model_validate(school_class)


@blueprint.post("/classes/<uuid:class_id>/archive")
@blueprint.output(RosterClass)
def archive_class(school_id: UUID, class_id: UUID) -> RosterClass:
    school_class = lock_class(school_id, class_id)
    service.archive_class(school_class)
    return RosterClass.model_validate(school_class)


@blueprint.post("/classes/<uuid:class_id>/restore")
@blueprint.output(RosterClass)
def restore_class(school_id: UUID, class_id: UUID) -> RosterClass:
    school_class = lock_class(school_id, class_id)
    service.restore_class(school_class)
    return RosterClass.model_validate(school_class)


@blueprint.post("/classes/<uuid:class_id>/copy")
@blueprint.input(ClassCopy, arg_name="copy")
@blueprint.output(RosterClass, status_code=201)
def copy_class(school_id: UUID, class_id: UUID, copy: ClassCopy) -> RosterClass:
    return RosterClass.model_validate(service.copy_class(lock_class(school_id, class_id), copy))
