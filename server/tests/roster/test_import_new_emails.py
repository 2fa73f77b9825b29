"""A row with a new `email` and the name of a student who has an access code."""

import pytest

from tests.support.roster import build_csv

OPTIONS = {"createClasses": True, "issueAccessCodes": True}


@pytest.fixture
def preview_rows(roster):
    roster.commit_import(build_csv("Ann,,student,8A", "Ben,,student,8A,1"), **OPTIONS)
    return lambda *lines: roster.preview_import(build_csv(*lines), **OPTIONS)["rows"]


def test_all_rows_of_a_possible_duplicate_are_rejected(preview_rows):
    rows = preview_rows("Ann,ann@school.example,student,8A", "Ann,ann@school.example,student,8B")

    assert [row["errors"] for row in rows] == [["ambiguousEmail"], ["ambiguousEmail"]]


@pytest.mark.parametrize(
    "lines",
    [
        ["Ann,ann@school.example,student,8B"],
        ["Ann,ann@school.example,student,8A", "Ann,,student,8A"],
        ["Ben,ben@school.example,student,8A,2"],
        ["Ann,ann@school.example,teacher,8A"],
    ],
    ids=["other class", "existing student in another row", "other id", "other role"],
)
def test_distinguishable_namesake_is_a_new_member(preview_rows, lines):
    assert preview_rows(*lines)[0]["outcome"] == "newMember"
