"""A response that contains a list takes a fixed number of SQL statements, one to authenticate."""

import pytest

from sunslate.analytics.tasks import scan_source_changes
from sunslate.assignments.tasks import announce_started_assignments
from sunslate.drawings.models import Snapshot
from sunslate.plans.models import ActivityType
from sunslate.schools.models import Role
from sunslate.submissions.models import SubmissionStatus
from tests.support.accounts import create_student_with_code
from tests.support.assessment_factories import build_question, create_assessment, create_submission
from tests.support.client import create_client, get_openapi_document, record_statements
from tests.support.factories import (
    create_activity,
    create_assignment,
    create_class,
    create_media_file,
    create_membership,
    create_published_plan,
    create_school,
    save_record,
)
from tests.support.plan_factories import create_plan_share
from tests.support.whiteboard import create_ended_session, create_live_session, create_poll

EXPECTED_COUNTS = {
    Role.GROUP_MANAGER: {
        "/analytics/assignments/{assignment_id}/assessments/{assessment_id}/questions": 5,
        "/analytics/at-risk": 4,
        "/analytics/classes/{class_id}": 15,
        "/analytics/filters": 5,
        "/analytics/performance": 6,
        "/analytics/students/{student_id}": 13,
        "/analytics/teachers": 4,
        "/analytics/usage": 5,
        "/schools": 3,
    },
    Role.SCHOOL_MANAGER: {
        "/analytics/at-risk": 5,
        "/analytics/performance": 10,
        "/schools/{school_id}/classes": 5,
        "/schools/{school_id}/classes/{class_id}": 5,
        "/schools/{school_id}/labels": 3,
        "/schools/{school_id}/members": 5,
        "/schools/{school_id}/members/{membership_id}": 7,
    },
    Role.TEACHER: {
        "/assessments/{assessment_id}": 8,
        "/assignments/{assignment_id}/report": 8,
        "/classes": 7,
        "/classes/{class_id}/access-code-holders": 3,
        "/classes/{class_id}/assignable-plans": 3,
        "/classes/{class_id}/completion": 7,
        "/classes/{class_id}/gradebook": 6,
        "/classes/{class_id}/readiness": 8,
        "/classes/{class_id}/students/{student_id}/due-activities": 4,
        "/colleagues": 3,
        "/grading-queue": 2,
        "/plans": 3,
        "/plans/{plan_id}": 5,
        "/plans/{plan_id}/assessments": 6,
        "/plans/{plan_id}/assignments": 4,
        "/plans/{plan_id}/shares": 4,
        "/submissions/{submission_id}/review": 8,
        "/whiteboard-sessions/{session_id}/presence": 3,
    },
    Role.STUDENT: {
        "/assignments/{assignment_id}": 5,
        "/assignments/{assignment_id}/assessments/{assessment_id}": 4,
        "/classes/{class_id}/assignments": 4,
        "/classes/{class_id}/whiteboard": 4,
        "/due-activities": 2,
        "/live-whiteboard-sessions": 3,
        "/notification-toggles": 2,
        "/notifications": 3,
        "/results": 2,
        "/revise": 6,
        "/revise/classes": 2,
        "/submissions/{submission_id}": 4,
        "/submissions/{submission_id}/result": 8,
        "/whiteboard-sessions": 3,
        "/whiteboard-sessions/{session_id}": 6,
        "/whiteboard-sessions/{session_id}/content": 6,
        "/whiteboard-sessions/{session_id}/pages/{page_index}": 3,
    },
}


def create_full_plan(teacher, row_count):
    plan = create_published_plan(teacher)
    for _ in range(row_count):
        snapshot = save_record(Snapshot, {"creator_id": teacher.id, "strokes": []})
        create_activity(plan, type=ActivityType.SNAPSHOT, snapshot=snapshot)
        create_activity(plan, type=ActivityType.VIDEO, media=create_media_file(teacher))
        create_assessment(plan, [build_question() for _ in range(row_count)], show_answers=True)
        other_school = create_school(teacher.organisation)
        create_plan_share(plan, create_membership(other_school, Role.TEACHER))
    return plan


def create_rows(teacher, student, row_count):
    """Give each list at least `row_count` rows. Return the path parameters of the last ones."""
    school = teacher.school
    school.organisation.group_sharing = True
    plans = [create_full_plan(teacher, row_count) for _ in range(row_count)]
    for _ in range(row_count):
        create_published_plan(teacher)
        teachers = [teacher, create_membership(school, Role.TEACHER)]
        school_class = create_class(school, teachers, [student])
        session = create_live_session(school_class, teacher)
        for plan in plans:
            assignment = create_assignment(plan, school_class)
            assessment = plan.activities[-1].assessment
            submission = create_submission(assignment, assessment, student)
            classmate = create_student_with_code(school_class)
            create_submission(
                assignment, assessment, classmate, [0] * row_count, status=SubmissionStatus.GRADED
            )
            create_ended_session(school_class, teachers[-1])
            create_poll(session, is_open=False)
    announce_started_assignments()
    scan_source_changes()
    return {
        "assessment_id": assessment.id,
        "assignment_id": assignment.id,
        "class_id": school_class.id,
        "membership_id": student.id,
        "page_index": 0,
        "plan_id": plan.id,
        "school_id": school.id,
        "session_id": session.id,
        "student_id": student.id,
        "submission_id": submission.id,
    }


def count_statements(client, path):
    with record_statements() as statements:
        assert client.get(path).status_code == 200, path
    return len(statements)


@pytest.mark.parametrize("row_count", [1, 3])
def test_statement_count_does_not_depend_on_the_row_count(school, teacher, student, row_count):
    parameters = create_rows(teacher, student, row_count)
    members = {Role.TEACHER: teacher, Role.STUDENT: student}

    counts = {}
    for role, paths in EXPECTED_COUNTS.items():
        client = create_client(members.get(role) or create_membership(school, role))
        counts[role] = {path: count_statements(client, path.format(**parameters)) for path in paths}

    assert counts == EXPECTED_COUNTS


def contains_collection(schema, components):
    if "$ref" in schema:
        schema = components[schema["$ref"].rpartition("/")[-1]]
    if "items" in schema or "additionalProperties" in schema:
        return True
    children = [*schema.get("properties", {}).values(), *schema.get("anyOf", [])]
    return any(contains_collection(child, components) for child in children)


def test_every_route_that_reads_a_collection_has_an_expected_count(app):
    document = get_openapi_document(app)

    paths = {
        path
        for path, operations in document["paths"].items()
        if "get" in operations
        for content in operations["get"]["responses"].get("200", {}).get("content", {}).values()
        if contains_collection(content["schema"], document["components"]["schemas"])
    }

    assert paths == set().union(*EXPECTED_COUNTS.values())
