"""After each failure, a student's page and the saved page equal the teacher's."""

from sunslate.extensions import get_redis
from sunslate.whiteboard.operation_log import OperationLog
from sunslate.whiteboard.tasks import enqueue_live_session_tasks
from tests.support.environment import delete_redis_keys


def draw_saved_and_unsaved_strokes(writer):
    writer.draw_stroke()
    enqueue_live_session_tasks()
    writer.draw_stroke()


def load_saved_strokes(writer):
    enqueue_live_session_tasks()
    return writer.load_whiteboard()["pages"][0]["strokes"]


def test_late_joiner_gets_saved_unsaved_and_live_strokes(writer, absent_device):
    draw_saved_and_unsaved_strokes(writer)

    absent_device.connect()
    writer.draw_stroke()
    absent_device.receive_stroke()

    assert absent_device.strokes == writer.strokes


def test_student_who_returns_gets_the_missed_strokes(writer, student_device):
    student_device.socket.disconnect()
    draw_saved_and_unsaved_strokes(writer)

    student_device.connect()

    assert student_device.strokes == writer.strokes


def test_join_replays_operations_saved_since_the_pages_were_loaded(writer, student_device):
    draw_saved_and_unsaved_strokes(writer)

    result = student_device.socket.request(
        "session:join", {"sessionId": writer.session_id, "sequence": 0}
    )

    assert result["operations"] == writer.operations


def test_strokes_drawn_during_a_teacher_disconnection_are_delivered(writer, student_device):
    writer.socket.disconnect()
    writer.draw_unsent_stroke()

    writer.connect()
    student_device.receive_stroke()

    assert student_device.strokes == load_saved_strokes(writer) == writer.strokes


def test_restart_of_the_realtime_process_loses_no_stroke(writer, student_device, realtime_process):
    draw_saved_and_unsaved_strokes(writer)
    realtime_process.kill()
    writer.draw_unsent_stroke()
    realtime_process.start()

    student_device.connect()
    writer.connect()
    student_device.receive_stroke()

    assert student_device.strokes == load_saved_strokes(writer) == writer.strokes


def test_loss_of_redis_data_loses_no_stroke(writer, student_device, environment):
    draw_saved_and_unsaved_strokes(writer)
    delete_redis_keys(get_redis(), environment["REDIS_KEY_PREFIX"])

    assert writer.draw_stroke()["error"]["code"] == "join_required"
    writer.join()
    student_device.socket.wait_for_event("session:reset")
    student_device.join()

    assert student_device.strokes == load_saved_strokes(writer) == writer.strokes


def test_log_from_an_old_redis_snapshot_continues_after_the_last_save(writer, session):
    state_key = OperationLog(session.id).state_key
    snapshot = get_redis().dump(state_key)
    draw_saved_and_unsaved_strokes(writer)
    get_redis().restore(state_key, 0, snapshot, replace=True)

    # The app has discarded the saved operation, so it could not send that one again.
    assert writer.request_join()["sequence"] == 1


def test_heartbeat_tells_an_idle_writer_that_redis_lost_its_data(writer, environment):
    delete_redis_keys(get_redis(), environment["REDIS_KEY_PREFIX"])

    assert writer.socket.request("session:heartbeat", {})["error"]["code"] == "join_required"


def test_two_realtime_processes_serve_one_class(writer, absent_device, second_realtime_process):
    writer.draw_stroke()
    absent_device.connect(url=second_realtime_process.url)

    writer.socket.request("stroke:draw", {"deltas": [1, 2, 3]})
    writer.draw_stroke()
    absent_device.receive_stroke()

    assert absent_device.socket.wait_for_event("stroke:draw") == {"deltas": [1, 2, 3]}
    assert absent_device.strokes == writer.strokes
