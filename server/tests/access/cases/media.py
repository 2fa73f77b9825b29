from sunslate.schools.models import Role
from tests.access.scenario import Target, define_access, select_actors
from tests.support.factories import create_media_file
from tests.support.requests import build_upload


@define_access("POST /media", Target.OWN_DATA, select_actors(Role.TEACHER))
def build_upload_request(_scenario):
    return {"path": "/media", "data": build_upload()}


@define_access("GET /media/{storage_name}", Target.PUBLIC)
def build_read_request(scenario):
    return {"path": create_media_file(scenario.teacher).url}
