"""Reads the bytes of a CSV file as a header and the records below it."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice, takewhile

import chardet

from sunslate.errors import FieldError, InvalidInputError, TooLargeError
from sunslate.roster.columns import recognise_columns

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 20_000
HEADER_SEARCH_LENGTH = 20_000
DETECTED_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1252"]
DELIMITERS = ",;\t"

# Excludes the zero-width joiners, which are part of the spelling in Indic scripts.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u2060\ufeff]")
PADDING_AFTER_QUOTE = re.compile(f'(?<=") +(?=[{DELIMITERS}]|$)', re.MULTILINE)


@dataclass
class CsvRecord:
    line_number: int
    delimiter: str
    cells: list[str]


@dataclass
class CsvTable:
    headers: list[str]
    records: list[CsvRecord]
    uses_code_page: bool
    """Whether the text depends on a code page, which a file that is not Unicode does not state."""


def read_table(data: bytes, encoding: str | None = None) -> CsvTable:
    if len(data) > MAX_FILE_BYTES:
        raise TooLargeError("roster_too_large", f"The file exceeds {MAX_FILE_BYTES} bytes")
    if not data:
        raise InvalidInputError("roster_empty", "The file has no bytes")
    encoding = encoding or detect_encoding(data)
    text = PADDING_AFTER_QUOTE.sub("", re.sub("\r+\n|\r", "\n", data.decode(encoding, "replace")))
    header = find_header(text)
    all_records = read_records(text, header.delimiter, header.line_number, is_strict=True)
    # Paginated reports and concatenated files repeat the header.
    data_records = (record for record in all_records if record.cells != header.cells)
    records = list(islice(data_records, MAX_ROW_COUNT + 1))
    if not records:
        raise InvalidInputError("roster_empty", "The file has no row below its header")
    if len(records) > MAX_ROW_COUNT:
        raise TooLargeError("roster_too_large", f"The file exceeds {MAX_ROW_COUNT} rows")
    is_unicode = text.isascii() or encoding.lower().startswith("utf")
    return CsvTable(header.cells, records, uses_code_page=not is_unicode)


def detect_encoding(data: bytes) -> str:
    result = chardet.detect(data, max_bytes=len(data), include_encodings=DETECTED_ENCODINGS)
    if result["encoding"] is None:
        raise InvalidInputError("roster_not_csv", "The file is binary")
    return result["encoding"]


def find_header(text: str) -> CsvRecord:
    """Return the first record with the most known headers or, failing that, the most cells.

    Trying each delimiter finds the delimiter too, which `csv.Sniffer` cannot do below a title.
    """
    candidates = []
    for delimiter in DELIMITERS:
        records = list(read_records(text[:HEADER_SEARCH_LENGTH], delimiter))
        candidates += [record for record in records if recognise_columns(record.cells)]
        candidates += takewhile(lambda record: "@" not in "".join(record.cells), records)
    if not candidates:
        raise InvalidInputError("roster_missing_header", "No header precedes the first address")
    return max(candidates, key=score_header)


def score_header(record: CsvRecord) -> tuple[int, int]:
    return len(recognise_columns(record.cells)), sum(map(bool, record.cells))


def read_records(
    text: str, delimiter: str, first_line_number: int = 1, *, is_strict: bool = False
) -> Iterator[CsvRecord]:
    """Yield the non-empty records. Without `is_strict`, an unclosed quote ends with the text."""
    lines = islice(io.StringIO(text), first_line_number - 1, None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    line_number = first_line_number
    try:
        for raw_cells in reader:
            cells = [clean_text(cell) for cell in raw_cells]
            if any(cells):
                yield CsvRecord(line_number, delimiter, cells)
            line_number = first_line_number + reader.line_num
    except csv.Error as error:
        field_error = FieldError(field=f"line.{line_number}", message=str(error))
        message = f"The record at line {line_number} is not valid CSV"
        raise InvalidInputError("roster_malformed", message, [field_error]) from error


def clean_text(text: str) -> str:
    """Normalise `text` to NFC, without invisible characters, and collapse its whitespace."""
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())
