import pytest

from tests.support.whiteboard import create_live_session
from tests.whiteboard.devices import StudentDevice, WriterDevice


@pytest.fixture
def session(school_class, teacher):
    return create_live_session(school_class, teacher)


@pytest.fixture
def writer(connect_socket, session):
    device = WriterDevice(connect_socket, session)
    device.connect()
    return device


@pytest.fixture
def absent_device(connect_socket, session, student):
    return StudentDevice(connect_socket, student, session)


@pytest.fixture
def student_device(writer, absent_device):
    absent_device.connect()
    return absent_device
