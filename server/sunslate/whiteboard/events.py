from sunslate.drawings.schemas import PageImage
from sunslate.media.models import MediaKind
from sunslate.plans.access import get_attachable_media
from sunslate.realtime.access import get_socket_membership
from sunslate.realtime.events import socket_disconnected
from sunslate.realtime.handlers import register_socket_event
from sunslate.whiteboard import participation, protocol
from sunslate.whiteboard.operation_log import OperationLog
from sunslate.whiteboard.rooms import emit_to_session, get_participant

socket_disconnected.connect(participation.leave_session)


@register_socket_event("session:join", protocol.JoinRequest)
def join_session(sid: str, request: protocol.JoinRequest) -> protocol.JoinResult:
    return participation.join_session(sid, request)


@register_socket_event("session:heartbeat", protocol.EmptyPayload)
def record_heartbeat(sid: str, _payload: protocol.EmptyPayload) -> protocol.LogPosition:
    return participation.record_heartbeat(get_participant(sid))


@register_socket_event("session:leave", protocol.EmptyPayload)
def leave_session(sid: str, _payload: protocol.EmptyPayload) -> None:
    participation.leave_session(sid)


@register_socket_event("stroke:draw", protocol.DraftBatch)
def relay_draft_batch(sid: str, batch: protocol.DraftBatch) -> None:
    participant = get_participant(sid)
    participant.require_writer_id()
    emit_to_session("stroke:draw", batch, participant.session_id, skip_sid=sid)


@register_socket_event("stroke:batch", protocol.StrokeBatch)
def relay_stroke_batch(sid: str, batch: protocol.StrokeBatch) -> None:
    participant = get_participant(sid)
    writer_id = participant.require_writer_id()
    log = OperationLog(participant.session_id)
    batch.additions = [addition for addition in batch.additions if log.append(writer_id, addition)]
    emit_to_session("stroke:batch", batch, participant.session_id, skip_sid=sid)


@register_socket_event("stroke:add", protocol.StrokeAddition)
@register_socket_event("stroke:remove", protocol.StrokeRemoval)
@register_socket_event("page:add", protocol.PageChange)
@register_socket_event("page:change", protocol.PageChange)
@register_socket_event("lock:scroll", protocol.ScrollLock)
def relay_operation(sid: str, operation: protocol.Operation) -> None:
    participant = get_participant(sid)
    if OperationLog(participant.session_id).append(participant.require_writer_id(), operation):
        emit_to_session(operation.type, operation, participant.session_id, skip_sid=sid)


@register_socket_event("image:change", protocol.ImageChange)
def relay_image_change(sid: str, change: protocol.ImageChange) -> None:
    if change.image:
        image = get_attachable_media(get_socket_membership(sid), change.image.id, MediaKind.IMAGE)
        change.image = PageImage.model_validate(image)
    relay_operation(sid, change)
