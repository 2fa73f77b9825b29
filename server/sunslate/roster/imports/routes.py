from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from sunslate.csv_export import build_csv_response
from sunslate.http import allow_request_size
from sunslate.roster import access
from sunslate.roster.imports import service
from sunslate.roster.imports.schemas import ImportPreview, ImportSummary, ImportUpload
from sunslate.roster.table import MAX_FILE_BYTES
from sunslate.schools.access import get_current_membership

blueprint = APIBlueprint("roster_imports", __name__, url_prefix="/schools/<uuid:school_id>")

MAX_OPTIONS_BYTES = 1024 * 1024
TEMPLATE_HEADERS = ["name", "email", "role", "classCode", "externalId"]


@blueprint.get("/imports/template")
@blueprint.output(FileSchema(), content_type="text/csv")
def read_import_template(school_id: UUID) -> Response:
    access.get_managed_school(get_current_membership(), school_id)
    return build_csv_response("Roster template.csv", [TEMPLATE_HEADERS])


@blueprint.post("/imports/preview")
@allow_request_size(MAX_FILE_BYTES + MAX_OPTIONS_BYTES)
@blueprint.input(ImportUpload, location="files", arg_name="upload")
@blueprint.output(ImportPreview)
def preview_import(school_id: UUID, upload: ImportUpload) -> ImportPreview:
    """Return the outcome of each row, and change nothing."""
    manager = get_current_membership()
    school = access.get_managed_school(manager, school_id)
    return service.preview_import(manager, school, upload.file.read(), upload.options)


@blueprint.post("/imports")
@allow_request_size(MAX_FILE_BYTES + MAX_OPTIONS_BYTES)
@blueprint.input(ImportUpload, location="files", arg_name="upload")
@blueprint.output(ImportSummary)
def commit_import(school_id: UUID, upload: ImportUpload) -> ImportSummary:
    """Validate the file again and apply its valid rows. Repeating the request changes nothing."""
    manager = get_current_membership()
    school = access.lock_managed_school(manager, school_id)
    return service.commit_import(manager, school, upload.file.read(), upload.options)
