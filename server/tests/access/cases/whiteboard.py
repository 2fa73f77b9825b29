from sunslate.schools.models import Role
from tests.access.scenario import CLASS_STUDENT, CLASS_TEACHER, Target, define_access, select_actors
from tests.support.factories import create_class
from tests.support.whiteboard import (
    build_stroke,
    create_ended_session,
    create_live_session,
    create_poll,
)

CLASS_MEMBERS = CLASS_TEACHER | CLASS_STUDENT
TEACHERS_AND_STUDENTS = select_actors(Role.TEACHER, Role.STUDENT)


def create_idle_class(scenario):
    """Each request gets its own class, since a class has at most one live session."""
    return create_class(scenario.school, [scenario.teacher], [scenario.student])


def create_session(scenario):
    return create_live_session(create_idle_class(scenario), scenario.teacher, [build_stroke()])


def build_session_path(scenario, suffix=""):
    return f"/whiteboard-sessions/{create_session(scenario).id}{suffix}"


@define_access("GET /classes/{class_id}/whiteboard", Target.RECORD, CLASS_MEMBERS)
def build_class_request(scenario):
    return {"path": f"/classes/{scenario.school_class.id}/whiteboard"}


@define_access("POST /classes/{class_id}/whiteboard-sessions", Target.RECORD, CLASS_TEACHER)
def build_start_request(scenario):
    return {"path": f"/classes/{create_idle_class(scenario).id}/whiteboard-sessions"}


@define_access("GET /live-whiteboard-sessions", Target.OWN_DATA, TEACHERS_AND_STUDENTS)
def build_live_list_request(scenario):
    create_session(scenario)
    return {"path": "/live-whiteboard-sessions"}


@define_access("GET /whiteboard-sessions", Target.OWN_DATA, TEACHERS_AND_STUDENTS)
def build_past_list_request(scenario):
    create_ended_session(scenario.school_class, scenario.teacher)
    return {"path": f"/whiteboard-sessions?classId={scenario.school_class.id}"}


@define_access("GET /whiteboard-sessions/{session_id}", Target.RECORD, CLASS_MEMBERS)
def build_read_request(scenario):
    return {"path": build_session_path(scenario)}


@define_access("GET /whiteboard-sessions/{session_id}/content", Target.RECORD, CLASS_MEMBERS)
def build_whiteboard_request(scenario):
    return {"path": build_session_path(scenario, "/content")}


@define_access(
    "GET /whiteboard-sessions/{session_id}/pages/{page_index}", Target.RECORD, CLASS_MEMBERS
)
def build_page_request(scenario):
    return {"path": build_session_path(scenario, "/pages/0")}


@define_access("GET /whiteboard-sessions/{session_id}/presence", Target.RECORD, CLASS_TEACHER)
def build_presence_request(scenario):
    return {"path": build_session_path(scenario, "/presence")}


@define_access("POST /whiteboard-sessions/{session_id}/resume", Target.RECORD, CLASS_TEACHER)
def build_resume_request(scenario):
    return {"path": build_session_path(scenario, "/resume"), "json": {}}


@define_access("POST /whiteboard-sessions/{session_id}/end", Target.RECORD, CLASS_TEACHER)
def build_end_request(scenario):
    return {"path": build_session_path(scenario, "/end"), "json": {"sequence": 0, "title": ""}}


@define_access("POST /whiteboard-sessions/{session_id}/polls", Target.RECORD, CLASS_TEACHER)
def build_poll_request(scenario):
    body = {"kind": "yesNo", "pageIndex": 0}
    return {"path": build_session_path(scenario, "/polls"), "json": body}


@define_access("PUT /polls/{poll_id}", Target.RECORD, CLASS_TEACHER)
def build_poll_change_request(scenario):
    poll = create_poll(create_session(scenario))
    return {"path": f"/polls/{poll.id}", "json": {"isOpen": True, "isShared": True}}


@define_access("PUT /polls/{poll_id}/vote", Target.RECORD, CLASS_STUDENT)
def build_vote_request(scenario):
    poll = create_poll(create_session(scenario))
    return {"path": f"/polls/{poll.id}/vote", "json": {"optionIndex": 0}}


@define_access("POST /whiteboard-sessions/{session_id}/save-to-plan", Target.RECORD, CLASS_TEACHER)
def build_save_to_plan_request(scenario):
    body = {"sequence": 0, "planId": None, "pages": [{"index": 0, "title": "Page 1"}]}
    return {"path": build_session_path(scenario, "/save-to-plan"), "json": body}


@define_access(
    "POST /whiteboard-sessions/{session_id}/pages/{page_index}/snapshots",
    Target.RECORD,
    CLASS_TEACHER,
)
def build_snapshot_request(scenario):
    return {"path": build_session_path(scenario, "/pages/0/snapshots")}
