import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from sunslate.realtime.service import emit_to_memberships
from sunslate.schools.schemas import MembershipName
from sunslate.transactions import commit_transaction
from tests.support.client import create_client
from tests.support.factories import create_session_token, create_user


def test_socket_with_invalid_token_is_refused(connect_socket):
    with pytest.raises(SocketConnectionError, match="failed to connect"):
        connect_socket("invalid")


def test_socket_without_membership_is_refused(connect_socket):
    with pytest.raises(SocketConnectionError, match="failed to connect"):
        connect_socket(create_session_token(create_user()))


def test_socket_receives_only_events_for_its_membership(connect_socket, teacher, student):
    socket = connect_socket(create_session_token(student.user))

    for membership in [teacher, student]:
        emit_to_memberships("test", MembershipName.model_validate(membership), [membership.id])
    commit_transaction()

    assert socket.wait_for_event("test")["displayName"] == student.display_name


def test_sign_out_disconnects_the_socket(connect_socket, student):
    token = create_session_token(student.user)
    socket = connect_socket(token)

    create_client(token=token).post("/auth/sign-out")

    assert socket.wait_for_event("disconnect") == "server disconnect"
