import pytest

from sunslate.errors import TooLargeError
from sunslate.media.models import MediaKind
from sunslate.schools.models import Role
from sunslate.whiteboard import operation_log
from tests.support.factories import (
    create_media_file,
    create_membership,
    create_school,
    create_session_token,
)
from tests.support.whiteboard import build_addition, build_image_change

INVALID_EVENTS = {
    "no payload": ("stroke:add", None),
    "text payload": ("stroke:draw", "points"),
    "several arguments": ("stroke:draw", (1, 2, 3)),
    "partial sample": ("stroke:draw", {"deltas": [1, 2]}),
    "oversized batch": ("stroke:draw", {"deltas": [1] * 60_000}),
    "too many additions": ("stroke:batch", {"additions": [build_addition(1)] * 21, "draft": None}),
    "oversized stroke": (
        "stroke:add",
        build_addition(1, points=[0.5] * 4002, pressures=[50] * 2001),
    ),
    "coordinate outside the page": ("stroke:add", build_addition(1, points=[0, 0, 2, 0])),
    "odd coordinate count": ("stroke:add", build_addition(1, points=[0, 0, 1])),
    "colour that is a URL": ("stroke:add", build_addition(1, color="url(#paint)")),
    "shape tool without a shape": ("stroke:add", build_addition(1, tool="shape")),
    "page beyond the limit": ("stroke:add", build_addition(1, page_index=50)),
    "integer beyond the range of a float": ("stroke:add", build_addition(1, width=10**400)),
    "text with a lone surrogate": ("stroke:add", build_addition(1, tool="text", text="\ud83d")),
}


def request_join(connect_socket, membership, session, **overrides):
    socket = connect_socket(create_session_token(membership.user))
    return socket.request(
        "session:join", {"sessionId": str(session.id), "sequence": 0, **overrides}
    )


@pytest.mark.parametrize(("event", "payload"), INVALID_EVENTS.values(), ids=INVALID_EVENTS)
def test_invalid_event_gets_an_error_and_disturbs_no_one(writer, student_device, event, payload):
    acknowledgement = writer.socket.request(event, payload)
    writer.draw_stroke()
    student_device.receive_stroke()

    assert acknowledgement["error"]["code"] == "invalid_input"
    assert student_device.strokes == writer.strokes


@pytest.mark.parametrize(
    ("event", "payload"),
    [
        ("stroke:add", build_addition(1)),
        ("stroke:draw", {"deltas": [1, 2, 3]}),
        ("stroke:batch", {"additions": [], "draft": {"deltas": [1, 2, 3]}}),
    ],
)
def test_student_cannot_draw(student_device, event, payload):
    assert student_device.socket.request(event, payload)["status"] == 403


def test_student_cannot_join_as_the_writer(connect_socket, student, session):
    result = request_join(connect_socket, student, session, writerId=str(session.writer_id))

    assert result["status"] == 403


@pytest.mark.parametrize("role", Role)
def test_member_of_the_school_outside_the_class_cannot_join(connect_socket, school, session, role):
    assert request_join(connect_socket, create_membership(school, role), session)["status"] == 403


def test_student_of_another_school_does_not_find_the_session(connect_socket, session):
    outsider = create_membership(create_school(), Role.STUDENT)

    assert request_join(connect_socket, outsider, session)["status"] == 404


def test_operation_before_a_join_is_refused(writer):
    writer.socket.request("session:leave", {})

    assert writer.draw_stroke()["error"]["code"] == "join_required"


def test_repeated_sequence_number_is_acknowledged_and_ignored(writer):
    writer.draw_stroke()

    assert writer.send_operation(build_addition(1, id="repeated")) == {}
    assert writer.request_join()["operations"] == writer.operations


def test_batch_reaches_students_as_one_event(writer, student_device):
    batch = {"additions": [build_addition(1), build_addition(2)], "draft": {"deltas": [1, 2, 3]}}

    writer.socket.request("stroke:batch", batch)

    assert student_device.socket.wait_for_event("stroke:batch") == batch


def test_additions_of_a_batch_are_logged(writer):
    additions = [build_addition(1), build_addition(2)]

    writer.socket.request("stroke:batch", {"additions": additions, "draft": None})

    assert writer.request_join()["operations"] == additions


def test_repeated_addition_of_a_batch_is_not_relayed(writer, student_device):
    writer.draw_stroke()
    additions = [build_addition(1), build_addition(2)]

    writer.socket.request("stroke:batch", {"additions": additions, "draft": None})

    assert student_device.socket.wait_for_event("stroke:batch")["additions"] == additions[1:]


def test_gap_in_the_sequence_numbers_is_refused(writer):
    assert writer.send_operation(build_addition(2))["error"]["code"] == "sequence_gap"


def test_operation_beyond_the_session_size_limit_is_refused(session, monkeypatch):
    monkeypatch.setattr(operation_log, "MAX_SESSION_BYTES", 100)
    log = operation_log.OperationLog(session.id)
    log.open(0, session.writer_id)
    operation = operation_log.operation_adapter.validate_python(build_addition(1))

    with pytest.raises(TooLargeError):
        log.append(session.writer_id, operation)


def test_image_reaches_students_with_the_servers_signed_url(writer, student_device, teacher):
    image = create_media_file(teacher, kind=MediaKind.IMAGE)

    writer.send_operation(build_image_change(image))

    assert student_device.socket.wait_for_event("image:change")["image"]["url"] == image.url


def test_image_of_another_teacher_is_refused(writer, school):
    image = create_media_file(create_membership(school, Role.TEACHER), kind=MediaKind.IMAGE)

    assert writer.send_operation(build_image_change(image))["status"] == 403


def test_video_is_refused_as_an_image(writer, teacher):
    acknowledgement = writer.send_operation(build_image_change(create_media_file(teacher)))

    assert acknowledgement["error"]["code"] == "unsupported_media_type"
