"""Tries every route as every role of the same school, a sister school and another organisation."""

from copy import deepcopy

import pytest

from sunslate.schools.models import Role
from tests.access.scenario import (
    ACCESS_CASES,
    ALL_ACTORS,
    Actor,
    Relation,
    Target,
    is_in_school,
)
from tests.support.client import create_client, format_openapi_path
from tests.support.factories import create_membership, create_school


def parametrize_cases(*targets):
    cases = [case for case in ACCESS_CASES if case.target in targets]
    return pytest.mark.parametrize("case", cases, ids=lambda case: case.route)


@pytest.fixture
def clients(scenario):
    schools = {
        Relation.SCHOOL: scenario.school,
        Relation.ORGANISATION: create_school(scenario.school.organisation),
        Relation.NONE: create_school(),
    }
    memberships = {
        Actor(Role.TEACHER, Relation.CLASS): scenario.teacher,
        Actor(Role.STUDENT, Relation.CLASS): scenario.student,
    }
    for actor in sorted(ALL_ACTORS - memberships.keys(), key=repr):
        memberships[actor] = create_membership(schools[actor.relation], actor.role)
    return {actor: create_client(membership) for actor, membership in memberships.items()}


def build_request(case, scenario):
    return {"method": case.route.split()[0], **case.build_request(scenario)}


def send_request(client, case, scenario):
    return client.open(**build_request(case, scenario))


def get_outcome(response):
    return "allowed" if response.status_code < 400 else response.status_code


def get_expected_outcome(case, actor):
    if actor in case.allowed:
        return "allowed"
    return 403 if case.target is Target.OWN_DATA or is_in_school(actor) else 404


def test_access_table_has_every_route(app):
    routes = {
        f"{method} {format_openapi_path(rule)}"
        for rule in app.url_map.iter_rules()
        if rule.endpoint != "static"
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert {case.route for case in ACCESS_CASES} == routes


@parametrize_cases(Target.RECORD, Target.OWN_DATA)
def test_route_admits_only_allowed_actors(case, scenario, clients):
    # A refused request changes nothing, so those can share one set of records.
    request = build_request(case, scenario)
    outcomes = {
        actor: get_outcome(client.open(**deepcopy(request)))
        for actor, client in clients.items()
        if actor not in case.allowed
    }
    outcomes |= {
        actor: get_outcome(send_request(client, case, scenario))
        for actor, client in clients.items()
        if actor in case.allowed
    }

    assert outcomes == {actor: get_expected_outcome(case, actor) for actor in clients}


@parametrize_cases(Target.OWN_DATA)
def test_route_returns_no_id_of_another_school(case, scenario, clients):
    private_ids = [str(record.id) for record in vars(scenario).values()]

    leaks = {
        actor
        for actor in case.allowed
        if not is_in_school(actor)
        for body in [send_request(clients[actor], case, scenario).text]
        if any(private_id in body for private_id in private_ids)
    }

    assert leaks == set()


@parametrize_cases(*Target)
def test_only_public_routes_admit_anonymous_requests(case, scenario, anonymous_client):
    response = send_request(anonymous_client, case, scenario)

    assert get_outcome(response) == ("allowed" if case.target is Target.PUBLIC else 401)
