from tests.access.scenario import Target, define_access


@define_access("GET /health", Target.PUBLIC)
def build_health_request(_scenario):
    return {"path": "/health"}


@define_access("GET /health/reachability", Target.PUBLIC)
def build_reachability_request(_scenario):
    return {"path": "/health/reachability"}
