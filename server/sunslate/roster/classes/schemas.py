from datetime import datetime, time
from itertools import pairwise
from typing import Self

from pydantic import Field, field_validator, model_validator

from sunslate.classes.schemas import ClassSummary, TimetableSlotDetail
from sunslate.roster.members.schemas import MemberSummary
from sunslate.roster.schemas import IdChanges, RequiredLabel
from sunslate.schemas import Label, Page, PageQuery, RequestModel, ResponseModel
from sunslate.schools.schemas import MembershipName

MAX_SLOT_COUNT = 50


class TimetableSlotSave(RequestModel):
    weekday: int = Field(ge=1, le=7)
    start_time: time
    end_time: time

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if self.start_time.tzinfo or self.end_time.tzinfo:
            raise ValueError("startTime and endTime take no UTC offset")
        if self.end_time <= self.start_time:
            raise ValueError("endTime must be after startTime")
        return self


class ClassSave(RequestModel):
    """`members` adds and removes both teachers and students."""

    code: RequiredLabel
    grade: Label
    subject: Label
    term: Label
    timetable: list[TimetableSlotSave] = Field(max_length=MAX_SLOT_COUNT)
    members: IdChanges = IdChanges()

    @field_validator("timetable")
    @classmethod
    def require_disjoint_slots(cls, timetable: list[TimetableSlotSave]) -> list[TimetableSlotSave]:
        slots = sorted(timetable, key=lambda slot: (slot.weekday, slot.start_time))
        for slot, next_slot in pairwise(slots):
            if slot.weekday == next_slot.weekday and slot.end_time > next_slot.start_time:
                raise ValueError(f"timetable has overlapping slots on weekday {slot.weekday}")
        return slots


class ClassCopy(RequestModel):
    code: RequiredLabel
    grade: Label
    term: RequiredLabel
    archive_original: bool


class RosterClassQuery(PageQuery):
    is_archived: bool = False


class RosterClass(ClassSummary):
    archived_at: datetime | None


class RosterClassListItem(RosterClass):
    teachers: list[MembershipName]
    student_count: int


class RosterClassPage(Page):
    items: list[RosterClassListItem]
    total_count: int


class RosterClassDetail(ResponseModel):
    school_class: RosterClass
    timetable: list[TimetableSlotDetail]
    members: list[MemberSummary]
