"""Sends valid and invalid requests, which Schemathesis generates from openapi.json, as each role.

A random id stops at 404, so most requests take their ids from the route's row of the access table.
"""

import re
from copy import deepcopy
from math import ceil
from pathlib import Path
from urllib.parse import parse_qsl, urlsplit

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, note, settings
from hypothesis import strategies as st
from schemathesis import checks
from schemathesis.core import NotSet

from sunslate.schools.models import Role
from tests.access.scenario import ACCESS_CASES
from tests.support.client import create_client
from tests.support.factories import create_membership

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}
# `ApiClient` validates the body. Schemathesis's check of it cannot read `prefixItems`.
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
]
REFERENCE_FIELD = re.compile(r"id|.+Ids?|version|sequence|token|file")


def copy_references(generated, valid):
    """Return `generated` with the values that `valid` has for the fields of `REFERENCE_FIELD`."""
    if isinstance(generated, list) and isinstance(valid, list):
        return [*map(copy_references, generated, valid), *generated[len(valid) :]]
    if isinstance(generated, dict) and isinstance(valid, dict):
        fields = {name: copy_references(generated[name], valid.get(name)) for name in generated}
        return fields | {name: valid[name] for name in valid if REFERENCE_FIELD.fullmatch(name)}
    return generated


def build_request(generated, valid):
    """Return the arguments of `client.open` for the Schemathesis case `generated`."""
    url = urlsplit(valid.get("path", generated.formatted_path))
    request = {
        "method": generated.method,
        "path": url.path,
        "query_string": copy_references(dict(generated.query), dict(parse_qsl(url.query))),
    }
    if isinstance(generated.body, NotSet):
        return request
    if isinstance(generated.body, bytes):
        request |= {"data": generated.body, "content_type": generated.media_type}
    elif generated.media_type == "application/json":
        request["json"] = copy_references(generated.body, valid.get("json"))
    elif isinstance(generated.body, dict):
        form = {name: str(value) for name, value in generated.body.items()}
        request["data"] = copy_references(form, valid.get("data"))
    return request


@pytest.fixture
def clients(scenario):
    members = {Role.TEACHER: scenario.teacher, Role.STUDENT: scenario.student}
    return {
        role: create_client(members.get(role) or create_membership(scenario.school, role))
        for role in Role
    }


@pytest.mark.parametrize(
    "case", [case for case in ACCESS_CASES if case.route in OPERATIONS], ids=lambda case: case.route
)
def test_route_gives_only_documented_responses(case, scenario, clients, pytestconfig):
    operation = OPERATIONS[case.route]
    example_count = pytestconfig.getoption("example_count")
    has_input = bool(operation.body or operation.query)

    @settings(
        max_examples=example_count if has_input else ceil(example_count / 10),
        # Shrinking repeats requests, whose results depend on the ones before them.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        generated=st.one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode]),
        has_real_ids=st.sampled_from([True, True, True, False]),
    )
    def check_responses(generated, has_real_ids):
        request = build_request(generated, case.build_request(scenario) if has_real_ids else {})
        note(request)
        for client in clients.values():
            generated.validate_response(client.open(**deepcopy(request)), checks=CHECKS)

    check_responses()
