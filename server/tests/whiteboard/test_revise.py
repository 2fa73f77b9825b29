from tests.support.whiteboard import create_ended_session


def list_revise_titles(client, search=""):
    items = client.get("/revise", query_string={"search": search}).json["items"]
    return [item["content"]["session"]["title"] for item in items]


def test_revise_has_only_ended_sessions_with_content(
    student_client, school_class, teacher, session
):
    create_ended_session(school_class, teacher, title="Fractions")
    create_ended_session(school_class, teacher, title="Empty", strokes=[])

    assert list_revise_titles(student_client) == ["Fractions"]


def test_revise_search_matches_the_session_title(student_client, school_class, teacher):
    for title in ["Fractions", "Triangles"]:
        create_ended_session(school_class, teacher, title=title)

    assert list_revise_titles(student_client, "angle") == ["Triangles"]
