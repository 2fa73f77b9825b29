from enum import StrEnum
from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import Field, Json

from sunslate.roster.columns import RosterField
from sunslate.roster.schemas import RequiredLabel, RequiredTitle
from sunslate.roster.table import MAX_FILE_BYTES, MAX_ROW_COUNT
from sunslate.schemas import Label, RequestModel, ResponseModel, Title
from sunslate.schools.models import Role

# A file has no more lines or columns than bytes.
FilePosition = Annotated[int, Field(ge=0, le=MAX_FILE_BYTES)]


class CodePage(StrEnum):
    """The legacy encodings that spreadsheets write. The values are Python's codec names."""

    WESTERN_EUROPEAN = "cp1252"
    CENTRAL_EUROPEAN = "cp1250"
    CYRILLIC = "cp1251"
    GREEK = "cp1253"
    TURKISH = "cp1254"
    HEBREW = "cp1255"
    ARABIC = "cp1256"
    BALTIC = "cp1257"
    VIETNAMESE = "cp1258"
    THAI = "cp874"
    JAPANESE = "cp932"
    SIMPLIFIED_CHINESE = "cp936"
    KOREAN = "cp949"
    TRADITIONAL_CHINESE = "cp950"
    MAC_ROMAN = "macintosh"


class RowErrorCode(StrEnum):
    EXTRA_CELLS = "extraCells"
    UNREADABLE_TEXT = "unreadableText"
    VALUE_TOO_LONG = "valueTooLong"
    MISSING_NAME = "missingName"
    MISSING_EMAIL = "missingEmail"
    INVALID_EMAIL = "invalidEmail"
    MISSING_ROLE = "missingRole"
    UNKNOWN_ROLE = "unknownRole"
    ROLE_NOT_ALLOWED = "roleNotAllowed"
    UNKNOWN_CLASS = "unknownClass"
    EMAIL_CONFLICT = "emailConflict"
    EXTERNAL_ID_CONFLICT = "externalIdConflict"
    REPEATED_NAME = "repeatedName"
    AMBIGUOUS_NAME = "ambiguousName"
    AMBIGUOUS_EXTERNAL_ID = "ambiguousExternalId"
    AMBIGUOUS_EMAIL = "ambiguousEmail"


class RowOutcome(StrEnum):
    NEW_MEMBER = "newMember"
    NEW_CLASS_MEMBER = "newClassMember"
    NEW_EXTERNAL_ID = "newExternalId"
    UNCHANGED = "unchanged"
    REJECTED = "rejected"


class NameAnswer(StrEnum):
    SAME_STUDENT = "sameStudent"
    DIFFERENT_STUDENTS = "differentStudents"


class RowCorrection(RequestModel):
    """Replaces the row at `lineNumber`. A student with an empty `email` gets an access code."""

    line_number: FilePosition
    name: RequiredTitle
    email: str = Field(max_length=254)
    role: Role
    class_code: Label
    external_id: Label


class ImportOptions(RequestModel):
    """The manager's choices. `role` and `classCode` replace those of every uncorrected row."""

    encoding: CodePage | None = None
    column_mapping: dict[RosterField, FilePosition | None] = Field(
        default={}, max_length=len(RosterField)
    )
    role: Role | None = None
    class_code: RequiredLabel | None = None
    create_classes: bool = False
    issue_access_codes: bool = False
    corrections: list[RowCorrection] = Field(default=[], max_length=MAX_ROW_COUNT)
    name_answers: dict[Title, NameAnswer] = Field(default={}, max_length=MAX_ROW_COUNT)


class ImportUpload(RequestModel):
    file: UploadFile
    options: Json[ImportOptions] = Field(default_factory=ImportOptions)


class ImportColumn(ResponseModel):
    index: int
    header: str
    fields: list[RosterField]


class PreviewRow(ResponseModel):
    line_number: int
    name: str
    email: str
    role: str
    class_code: str
    external_id: str
    outcome: RowOutcome
    errors: list[RowErrorCode]
    conflicting_name: str | None


class RepeatedName(ResponseModel):
    """A name that identifies no single student. `nameAnswers` is keyed by `name`."""

    name: str
    line_numbers: list[int]
    class_codes: list[str]
    existing_count: int


class ImportSummary(ResponseModel):
    invitation_count: int
    access_code_count: int
    new_class_count: int
    new_class_member_count: int
    new_external_id_count: int
    unchanged_row_count: int
    rejected_row_count: int


class ImportPreview(ResponseModel):
    """`encoding` is null for a Unicode file."""

    encoding: CodePage | None
    columns: list[ImportColumn]
    rows: list[PreviewRow]
    repeated_names: list[RepeatedName]
    unknown_class_codes: list[str]
    summary: ImportSummary
