from uuid import UUID

from apiflask import APIBlueprint

from sunslate.schools.access import get_current_membership
from sunslate.whiteboard import access, polls
from sunslate.whiteboard.protocol import PollDetail
from sunslate.whiteboard.schemas import PollChange, PollCreation, PollVote

blueprint = APIBlueprint("polls", __name__)


@blueprint.post("/whiteboard-sessions/<uuid:session_id>/polls")
@blueprint.input(PollCreation, arg_name="creation")
@blueprint.output(PollDetail, status_code=201)
def open_poll(session_id: UUID, creation: PollCreation) -> PollDetail:
    """Open a poll, which closes the previous one."""
    teacher = get_current_membership()
    poll = polls.open_poll(access.lock_own_session(teacher, session_id), creation)
    return polls.describe_poll(poll, teacher.role)


@blueprint.put("/polls/<uuid:poll_id>")
@blueprint.input(PollChange, arg_name="change")
@blueprint.output(PollDetail)
def change_poll(poll_id: UUID, change: PollChange) -> PollDetail:
    teacher = get_current_membership()
    poll = access.lock_poll(teacher, poll_id, access.is_session_owner(teacher))
    polls.change_poll(poll, change)
    return polls.describe_poll(poll, teacher.role)


@blueprint.put("/polls/<uuid:poll_id>/vote")
@blueprint.input(PollVote, arg_name="vote")
@blueprint.output(PollDetail)
def record_vote(poll_id: UUID, vote: PollVote) -> PollDetail:
    student = get_current_membership()
    poll = access.lock_poll(student, poll_id, access.is_session_student(student))
    polls.record_vote(poll, student, vote.option_index)
    return polls.describe_poll(poll, student.role)
