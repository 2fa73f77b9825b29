from apiflask import APIBlueprint
from sqlalchemy import select

from sunslate.auth.access import allow_anonymous
from sunslate.extensions import db, get_redis
from sunslate.http import NO_CONTENT

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@blueprint.output({}, status_code=204)
def check_health() -> str:
    """Answer 204 if PostgreSQL and Redis respond, and 503 otherwise."""
    db.session.execute(select(1))
    get_redis().ping()
    return NO_CONTENT


@blueprint.get("/health/reachability")
@allow_anonymous
@blueprint.output({}, status_code=204)
def check_reachability() -> str:
    """Answer 204 without doing any work. Devices poll it to detect that they are online."""
    return NO_CONTENT
