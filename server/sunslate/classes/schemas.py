from datetime import time
from uuid import UUID

from sunslate.schemas import ResponseModel


class TimetableSlotDetail(ResponseModel):
    weekday: int
    start_time: time
    end_time: time


class ClassSummary(ResponseModel):
    id: UUID
    school_id: UUID
    name: str
    code: str
    grade: str
    subject: str
    term: str


class SchoolLabels(ResponseModel):
    """The values that a school's classes already use, offered as suggestions."""

    grades: list[str]
    subjects: list[str]
    terms: list[str]
