import pytest
from sqlalchemy import select

from sunslate.accounts.models import EmailToken
from sunslate.extensions import db
from tests.support.client import record_statements
from tests.support.roster import build_csv

ANN = "Ann Lee,ann@x.example,student,8A"
THREE_ROWS = build_csv(ANN, "Ben Roy,ben@x.example,teacher,8A", "Cy Pal,cy@x.example,cook,8A")

pytestmark = pytest.mark.usefixtures("school_class")


def list_invited_names(roster):
    members = roster.send_request("GET", "/members").json["items"]
    return [member["displayName"] for member in members if member["status"] == "invited"]


@pytest.mark.parametrize(
    ("line", "expected_errors"),
    [
        (",ann@x.example,student", ["missingName"]),
        ("Ann,,student", ["missingEmail"]),
        ("Ann,ann@,student", ["invalidEmail"]),
        ("Ann,ann@x.example,", ["missingRole"]),
        ("Ann,ann@x.example,cook,7Z", ["unknownRole", "unknownClass"]),
        ("Ann,ann@x.example,Group manager", ["roleNotAllowed"]),
        ("???? ???,ann@x.example,student", ["unreadableText"]),
        (f"{'n' * 201},ann@x.example,student", ["valueTooLong"]),
        ("Ann,ann@x.example,student,8A,,8B", ["extraCells"]),
    ],
    ids=lambda value: value[0],
)
def test_preview_rejects_a_row_with_its_line_number_and_causes(roster, line, expected_errors):
    [row] = roster.preview_import(build_csv(line))["rows"]

    assert (row["lineNumber"], row["outcome"], row["errors"]) == (2, "rejected", expected_errors)


def test_preview_adds_nobody(roster):
    roster.preview_import(THREE_ROWS)

    assert list_invited_names(roster) == []


def test_commit_invites_only_the_valid_rows(roster):
    roster.commit_import(THREE_ROWS)

    assert list_invited_names(roster) == ["Ann Lee", "Ben Roy"]


def test_commit_puts_teachers_and_students_in_their_class(roster, school_class):
    roster.commit_import(THREE_ROWS)

    names = {member["displayName"] for member in roster.get_class(school_class.id)["members"]}
    assert names >= {"Ann Lee", "Ben Roy"}


def test_second_commit_sends_no_invitation(roster):
    roster.commit_import(THREE_ROWS)
    token_ids = set(db.session.scalars(select(EmailToken.id)))

    summary = roster.commit_import(THREE_ROWS)

    assert (summary["invitationCount"], summary["unchangedRowCount"]) == (0, 2)
    assert set(db.session.scalars(select(EmailToken.id))) == token_ids


def test_commit_rejects_a_class_archived_since_the_preview(roster, school_class):
    roster.preview_import(build_csv(ANN))
    roster.send_request("POST", f"/classes/{school_class.id}/archive")

    assert roster.commit_import(build_csv(ANN))["rejectedRowCount"] == 1


def test_failed_commit_adds_nobody(roster, monkeypatch):
    def raise_error(_pairs):
        raise RuntimeError

    monkeypatch.setattr("sunslate.roster.imports.service.add_class_members", raise_error)

    with pytest.raises(RuntimeError):
        roster.commit_import(THREE_ROWS)

    assert list_invited_names(roster) == []


def test_create_classes_adds_each_unknown_code_once(roster):
    data = build_csv("Ann,ann@x.example,student,7B", "Ben,ben@x.example,student,7b")

    roster.commit_import(data, createClasses=True)

    assert roster.list_class_codes() == ["7B", "8A"]


def test_issue_access_codes_accepts_only_students_without_an_address(roster):
    summary = roster.commit_import(build_csv("Ann,,student", "Ben,,teacher"), issueAccessCodes=True)

    assert (summary["accessCodeCount"], summary["rejectedRowCount"]) == (1, 1)


def test_correction_replaces_its_row(roster):
    correction = {"name": "Cy Pal", "email": "Cy@x.example", "role": "viewer", "classCode": ""}

    roster.commit_import(THREE_ROWS, corrections=[correction | {"lineNumber": 4, "externalId": ""}])

    assert [member["email"] for member in roster.list_members("viewer")] == ["cy@x.example"]


def test_role_and_class_options_apply_to_every_row(roster):
    data = build_csv("Ann,ann@x.example", header="name,email")

    [row] = roster.preview_import(data, role="student", classCode="8A")["rows"]

    assert (row["role"], row["classCode"], row["outcome"]) == ("student", "8A", "newMember")


def test_preview_omits_password_columns(roster):
    preview = roster.preview_import(build_csv("Ann,hunter2,ann", header="name,password,username"))

    assert [column["header"] for column in preview["columns"]] == ["name", "username"]
    assert "hunter2" not in str(preview)


@pytest.mark.parametrize(
    ("data", "expected_encoding"),
    [
        (b"name\nZoe", None),
        ("name\nZoë".encode(), None),
        ("name\nZoë Lee".encode("cp1252"), "cp1252"),
    ],
)
def test_preview_reports_a_code_page_only_if_the_text_depends_on_it(
    roster, data, expected_encoding
):
    assert roster.preview_import(data)["encoding"] == expected_encoding


def test_filled_template_is_valid(roster):
    template = roster.send_request("GET", "/imports/template").data

    assert roster.preview_import(template + ANN.encode())["summary"]["invitationCount"] == 1


def test_commit_statement_count_does_not_depend_on_row_count(roster):
    def count_statements(indexes):
        data = build_csv(*(f"Student {index},,student,8A,{index}" for index in indexes))
        with record_statements() as statements:
            roster.commit_import(data, issueAccessCodes=True)
        return len(statements)

    assert count_statements(range(2)) == count_statements(range(2, 50))
