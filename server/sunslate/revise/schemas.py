from datetime import datetime
from typing import Literal
from uuid import UUID

from sunslate.assignments.schemas import AssignmentSummary
from sunslate.classes.schemas import ClassSummary
from sunslate.plans.schemas import ActivitySummary
from sunslate.schemas import Page, PageQuery, ResponseModel, Title
from sunslate.submissions.schemas import ResultSummary
from sunslate.whiteboard.schemas import WhiteboardSummary


class ReviseQuery(PageQuery):
    class_id: UUID | None = None
    search: Title = ""


class ReviseAssignment(ResponseModel):
    kind: Literal["assignment"] = "assignment"
    assignment: AssignmentSummary
    activities: list[ActivitySummary]


class ReviseResult(ResponseModel):
    kind: Literal["result"] = "result"
    result: ResultSummary


class ReviseWhiteboard(ResponseModel):
    kind: Literal["whiteboard"] = "whiteboard"
    session: WhiteboardSummary


ReviseContent = ReviseAssignment | ReviseResult | ReviseWhiteboard


class ReviseItem(ResponseModel):
    id: UUID
    occurred_at: datetime
    school_class: ClassSummary
    content: ReviseContent


class RevisePage(Page):
    items: list[ReviseItem]


class ReviseClassList(ResponseModel):
    items: list[ClassSummary]
