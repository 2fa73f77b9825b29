import pytest

from tests.support.factories import create_assignment, create_published_plan


@pytest.fixture
def plan(teacher):
    return create_published_plan(teacher)


@pytest.fixture
def preread(plan):
    return plan.activities[0]


@pytest.fixture
def assignment(plan, school_class):
    return create_assignment(plan, school_class)
