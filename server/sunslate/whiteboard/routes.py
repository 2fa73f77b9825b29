from uuid import UUID

from apiflask import APIBlueprint

from sunslate.classes.access import get_class, get_taught_class, is_class_member
from sunslate.classes.models import Class
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role
from sunslate.whiteboard import access, presence, queries, schemas, service

blueprint = APIBlueprint("whiteboard", __name__)


@blueprint.get("/classes/<uuid:class_id>/whiteboard")
@blueprint.output(schemas.ClassWhiteboard)
def read_class_whiteboard(class_id: UUID) -> schemas.ClassWhiteboard:
    membership = get_current_membership()
    school_class = get_class(membership, class_id, is_class_member(membership, Class.id))
    return queries.describe_class_whiteboard(membership, school_class)


@blueprint.post("/classes/<uuid:class_id>/whiteboard-sessions")
@blueprint.output(schemas.WritableWhiteboard, status_code=201)
def start_session(class_id: UUID) -> schemas.WritableWhiteboard:
    teacher = get_current_membership()
    session = service.start_session(teacher, get_taught_class(teacher, class_id))
    return queries.describe_writable_whiteboard(session)


@blueprint.get("/live-whiteboard-sessions")
@blueprint.output(schemas.LiveWhiteboardList)
def list_live_sessions() -> schemas.LiveWhiteboardList:
    membership = get_current_membership()
    require_role(membership, Role.TEACHER, Role.STUDENT)
    return queries.list_live_sessions(membership)


@blueprint.get("/whiteboard-sessions")
@blueprint.input(schemas.WhiteboardQuery, location="query", arg_name="query")
@blueprint.output(schemas.PastWhiteboardList)
def list_past_sessions(query: schemas.WhiteboardQuery) -> schemas.PastWhiteboardList:
    """List the ended sessions of the reader's classes that have a non-empty page."""
    membership = get_current_membership()
    require_role(membership, Role.TEACHER, Role.STUDENT)
    return queries.list_past_sessions(membership, query)


@blueprint.get("/whiteboard-sessions/<uuid:session_id>")
@blueprint.output(schemas.WhiteboardDetail)
def read_session(session_id: UUID) -> schemas.WhiteboardDetail:
    reader = get_current_membership()
    return queries.describe_session(reader, access.get_readable_session(reader, session_id))


@blueprint.get("/whiteboard-sessions/<uuid:session_id>/content")
@blueprint.output(schemas.SavedWhiteboard)
def read_whiteboard(session_id: UUID) -> schemas.SavedWhiteboard:
    reader = get_current_membership()
    return queries.describe_whiteboard(reader, access.get_readable_session(reader, session_id))


@blueprint.get("/whiteboard-sessions/<uuid:session_id>/pages/<int:page_index>")
@blueprint.output(schemas.WhiteboardPageDetail)
def read_page(session_id: UUID, page_index: int) -> schemas.WhiteboardPageDetail:
    session = access.get_readable_session(get_current_membership(), session_id)
    return schemas.WhiteboardPageDetail.model_validate(access.get_page(session, page_index))


@blueprint.get("/whiteboard-sessions/<uuid:session_id>/presence")
@blueprint.output(schemas.PresenceList)
def read_presence(session_id: UUID) -> schemas.PresenceList:
    return presence.list_presence(access.get_taught_session(get_current_membership(), session_id))


@blueprint.post("/whiteboard-sessions/<uuid:session_id>/resume")
@blueprint.input(schemas.WhiteboardResumption, arg_name="resumption")
@blueprint.output(schemas.WritableWhiteboard)
def resume_session(
    session_id: UUID, resumption: schemas.WhiteboardResumption
) -> schemas.WritableWhiteboard:
    """Continue a session that timed out, or move a live one to this device."""
    session = access.lock_own_session(get_current_membership(), session_id)
    service.resume_session(session, resumption.writer_id)
    return queries.describe_writable_whiteboard(session)


@blueprint.post("/whiteboard-sessions/<uuid:session_id>/end")
@blueprint.input(schemas.WhiteboardEnding, arg_name="ending")
@blueprint.output(schemas.WhiteboardSummary)
def end_session(session_id: UUID, ending: schemas.WhiteboardEnding) -> schemas.WhiteboardSummary:
    session = access.lock_own_session(get_current_membership(), session_id)
    service.finish_session(session, ending)
    return schemas.WhiteboardSummary.model_validate(session)
