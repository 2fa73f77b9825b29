from apiflask import APIBlueprint, FileSchema
from flask import current_app, request
from flask.typing import ResponseReturnValue
from werkzeug import Response

from sunslate.auth.access import allow_anonymous
from sunslate.errors import UnavailableError, render_api_error
from sunslate.http import allow_request_size
from sunslate.media import service
from sunslate.media.formats import MAX_BYTES_BY_KIND, MEGABYTE
from sunslate.media.schemas import Media, MediaQuery, MediaUpload
from sunslate.media.signing import verify_url_token
from sunslate.media.storage import send_media_file
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role

blueprint = APIBlueprint("media", __name__)

MULTIPART_OVERHEAD_BYTES = MEGABYTE


@blueprint.before_request
def authorise_upload() -> None:
    """Check the role before the body is parsed, which writes up to 500 MB to a temporary file."""
    if request.method == "POST":
        require_role(get_current_membership(), Role.TEACHER)


@blueprint.errorhandler(OSError)
def render_storage_error(error: OSError) -> ResponseReturnValue:
    """Report a full or failing disk, be it the temporary directory's or MEDIA_DIRECTORY's."""
    current_app.logger.error("Media storage failed: %s", error)
    return render_api_error(
        UnavailableError("storage_unavailable", f"Media storage failed: {error.strerror}")
    )


@blueprint.post("/media")
@allow_request_size(max(MAX_BYTES_BY_KIND.values()) + MULTIPART_OVERHEAD_BYTES)
@blueprint.input(MediaUpload, location="files", arg_name="upload")
@blueprint.output(Media, status_code=201)
def upload_media(upload: MediaUpload) -> Media:
    return Media.model_validate(service.store_upload(get_current_membership(), upload.file))


@blueprint.get("/media/<storage_name>")
@allow_anonymous
@blueprint.input(MediaQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="*/*")
def read_media(storage_name: str, query: MediaQuery) -> Response:
    """Send the file, or the requested byte range, to the holder of a signed URL."""
    verify_url_token(storage_name, query.token)
    return send_media_file(storage_name)
