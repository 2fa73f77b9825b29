import pytest

from tests.support.whiteboard import create_poll


@pytest.fixture
def poll(session):
    return create_poll(session)


def send_vote(client, poll, option_index):
    return client.put(f"/polls/{poll.id}/vote", json={"optionIndex": option_index})


def load_session(client, session):
    return client.get(f"/whiteboard-sessions/{session.id}").json


def test_new_poll_reaches_students_without_counts(writer, student_device):
    writer.client.post(f"{writer.path}/polls", json={"kind": "letters", "pageIndex": 0})

    received = student_device.socket.wait_for_event("poll:change")

    assert (received["kind"], received["counts"]) == ("letters", None)


def test_vote_reaches_the_teacher(writer, student_client, poll):
    send_vote(student_client, poll, 1)

    assert writer.socket.wait_for_event("poll:results")["counts"] == [0, 1]


def test_second_vote_replaces_the_first(teacher_client, student_client, session, poll):
    send_vote(student_client, poll, 1)
    send_vote(student_client, poll, 0)

    assert load_session(teacher_client, session)["polls"][0]["counts"] == [1, 0]


def test_student_reads_only_their_own_vote_until_results_are_shared(student_client, session, poll):
    vote_response = send_vote(student_client, poll, 1)
    detail = load_session(student_client, session)

    assert vote_response.json["counts"] is detail["polls"][0]["counts"] is None
    assert detail["ownVotes"] == {str(poll.id): 1}


def test_shared_results_reach_students(writer, student_device, poll):
    send_vote(student_device.client, poll, 0)

    writer.client.put(f"/polls/{poll.id}", json={"isOpen": True, "isShared": True})

    assert student_device.socket.wait_for_event("poll:change")["counts"] == [1, 0]


def test_option_that_the_poll_lacks_is_refused(student_client, poll):
    assert send_vote(student_client, poll, 2).status_code == 422


def test_new_poll_closes_the_previous_one(teacher_client, student_client, session, poll):
    body = {"kind": "understanding", "pageIndex": 0}
    teacher_client.post(f"/whiteboard-sessions/{session.id}/polls", json=body)

    assert send_vote(student_client, poll, 0).json["code"] == "poll_closed"


def test_result_is_kept_with_the_ended_session(teacher_client, student_client, session, poll):
    send_vote(student_client, poll, 0)

    teacher_client.post(f"/whiteboard-sessions/{session.id}/end", json={"sequence": 0, "title": ""})

    [kept] = load_session(teacher_client, session)["polls"]
    assert (kept["isOpen"], kept["counts"]) == (False, [1, 0])
