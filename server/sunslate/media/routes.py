from apiflask import APIBlueprint, FileSchema
from werkzeug import Response

from sunslate.auth.access import allow_anonymous
from sunslate.http import allow_request_size
from sunslate.media import service
from sunslate.media.formats import MAX_BYTES_BY_KIND, MEGABYTE
from sunslate.media.schemas import Media, MediaQuery, MediaUpload
from sunslate.media.signing import verify_url_token
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role

blueprint = APIBlueprint("media", __name__)

MULTIPART_OVERHEAD_BYTES = MEGABYTE


@blueprint.post("/media")
@allow_request_size(max(MAX_BYTES_BY_KIND.values()) + MULTIPART_OVERHEAD_BYTES)
@blueprint.input(MediaUpload, location="files", arg_name="upload")
@blueprint.output(Media, status_code=201)
def upload_media(upload: MediaUpload) -> Media:
    membership = get_current_membership()
    require_role(membership, Role.TEACHER)
    return Media.model_validate(service.store_upload(membership, upload.file))


@blueprint.get("/media/<storage_name>")
@allow_anonymous
@blueprint.input(MediaQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="application/octet-stream")
def read_media(storage_name: str, query: MediaQuery) -> Response:
    """Send the file, or the requested byte range, to the holder of a signed URL."""
    verify_url_token(storage_name, query.token)
    return service.send_media_file(storage_name)
