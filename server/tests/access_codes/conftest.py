import pytest

from tests.support.accounts import create_student_with_code


@pytest.fixture
def holder(school_class):
    return create_student_with_code(school_class)
