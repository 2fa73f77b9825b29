from sunslate.schools.models import Role
from tests.access.scenario import Target, define_access, select_actors
from tests.support.factories import create_assignment, create_published_plan


@define_access("GET /revise", Target.OWN_DATA, select_actors(Role.STUDENT))
def build_feed_request(scenario):
    create_assignment(create_published_plan(scenario.teacher), scenario.school_class)
    return {"path": "/revise"}


@define_access("GET /revise/classes", Target.OWN_DATA, select_actors(Role.STUDENT))
def build_class_list_request(_scenario):
    return {"path": "/revise/classes"}
