"""Merges operations into pages. src/services/whiteboard/operations.ts applies the same rules."""

from functools import partial
from operator import itemgetter

from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.media.models import MediaFile
from sunslate.realtime.service import emit_to_memberships
from sunslate.transactions import run_after_commit
from sunslate.whiteboard import protocol
from sunslate.whiteboard.models import WhiteboardPage, WhiteboardSession
from sunslate.whiteboard.operation_log import OperationLog


def save_operations(session: WhiteboardSession) -> None:
    """Merge the logged operations into the pages of `session`, whose row must be locked."""
    log = OperationLog(session.id)
    operations = log.list_operations_after(session.saved_sequence)
    if not operations:
        return
    # This save's operations stay in the log for a student who has just loaded the previous pages.
    run_after_commit(partial(log.delete_operations_through, session.saved_sequence))
    for operation in operations:
        apply_operation(session, operation)
    session.saved_sequence = operations[-1].sequence
    notice = protocol.SaveNotice(session_id=session.id, sequence=session.saved_sequence)
    emit_to_memberships("page:save", notice, [session.teacher_id])


def save_operations_through(session: WhiteboardSession, sequence: int) -> None:
    save_operations(session)
    if session.saved_sequence < sequence:
        raise ConflictError(
            "operations_pending", f"sequence is {sequence}; received {session.saved_sequence}"
        )


def apply_operation(session: WhiteboardSession, operation: protocol.Operation) -> None:
    if isinstance(operation, protocol.ScrollLock):
        session.is_scroll_locked = operation.is_locked
        return
    for index in range(len(session.pages), operation.page_index + 1):
        session.pages.append(WhiteboardPage(index=index, strokes=[]))
    if isinstance(operation, protocol.PageChange):
        session.current_page = operation.page_index
    else:
        edit_page(session.pages[operation.page_index], operation)


def edit_page(
    page: WhiteboardPage,
    operation: protocol.StrokeAddition | protocol.StrokeRemoval | protocol.ImageChange,
) -> None:
    match operation:
        case protocol.StrokeAddition():
            added = [stroke.model_dump(mode="json") for stroke in operation.strokes]
            page.strokes = sorted([*page.strokes, *added], key=itemgetter("startTimeMs"))
        case protocol.StrokeRemoval():
            removed_ids = set(operation.stroke_ids)
            page.strokes = [stroke for stroke in page.strokes if stroke["id"] not in removed_ids]
        case protocol.ImageChange(image=image, image_frame=frame):
            page.image = db.session.get(MediaFile, image.id) if image else None
            page.image_frame = frame.model_dump() if frame and page.image else None
    page.has_content = bool(page.strokes or page.image)
