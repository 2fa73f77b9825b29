import pytest
from hypothesis import settings as hypothesis_settings

from sunslate.clock import get_current_time
from sunslate.extensions import mailer
from sunslate.schools.models import Role
from tests.support.accounts import create_student_with_code
from tests.support.client import create_client
from tests.support.factories import create_class, create_membership, create_school

pytest_plugins = ["tests.support.environment", "tests.support.realtime"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.register_profile("random", derandomize=False, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_addoption(parser):
    parser.addoption("--example-count", type=int, default=4, help="generated requests per route")


@pytest.fixture
def clock(time_machine):
    """The server's clock, with `shift(timedelta)` and `move_to(timestamp)`."""
    time_machine.move_to(get_current_time())
    return time_machine


@pytest.fixture
def sent_mail(database):
    """The Flask-Mail messages sent during the test. Tasks run eagerly, after each commit."""
    with mailer.record_messages() as messages:
        yield messages


@pytest.fixture
def school(database):
    return create_school()


@pytest.fixture
def teacher(school):
    return create_membership(school, Role.TEACHER, display_name="Meera Iyer")


@pytest.fixture
def student(school):
    return create_membership(school, Role.STUDENT, display_name="Anaya Rao")


@pytest.fixture
def manager(school):
    return create_membership(school, Role.SCHOOL_MANAGER, display_name="Rohan Das")


@pytest.fixture
def school_class(school, teacher, student):
    return create_class(school, teachers=[teacher], students=[student], code="8A")


@pytest.fixture
def anonymous_client(database):
    return create_client()


@pytest.fixture
def teacher_client(teacher):
    return create_client(teacher)


@pytest.fixture
def holder(school_class):
    """A student who signs in with an access code."""
    return create_student_with_code(school_class)


@pytest.fixture
def student_client(student):
    return create_client(student)


@pytest.fixture
def manager_client(manager):
    return create_client(manager)
