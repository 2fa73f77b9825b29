import pytest

from sunslate.schools.models import Role
from tests.support.analytics_factories import create_assessed_assignment, enrol_new_student
from tests.support.client import create_client
from tests.support.factories import create_class, create_membership, create_school


@pytest.fixture
def assignment(school_class):
    return create_assessed_assignment(school_class)


@pytest.fixture
def classmate(school_class):
    return enrol_new_student(school_class)


@pytest.fixture
def group_client(school):
    return create_client(create_membership(school, Role.GROUP_MANAGER))


@pytest.fixture
def sister_class(school):
    sister_school = create_school(school.organisation, name="Hillview")
    teacher = create_membership(sister_school, Role.TEACHER, display_name="Vikram Sethi")
    return create_class(sister_school, [teacher], subject="maths", grade="10")
