import pytest

from sunslate.extensions import db
from sunslate.schools.models import Role
from tests.support.client import create_client
from tests.support.factories import create_membership, create_published_plan, create_school


@pytest.fixture
def plan(teacher):
    return create_published_plan(teacher, subject="Maths", grade="8")


@pytest.fixture
def colleague(school):
    return create_membership(school, Role.TEACHER, display_name="Vikram Sethi")


@pytest.fixture
def colleague_client(colleague):
    return create_client(colleague)


@pytest.fixture
def group_colleague(school):
    """A teacher of another school in the same organisation."""
    other_school = create_school(school.organisation, name="Hillview")
    return create_membership(other_school, Role.TEACHER, display_name="Asha Nair")


@pytest.fixture
def set_group_sharing(school):
    def update_organisation(is_enabled):
        school.organisation.group_sharing = is_enabled
        db.session.commit()

    return update_organisation
