import pytest

from sunslate.analytics.tasks import scan_source_changes
from sunslate.schools.models import Role
from tests.support.analytics_factories import create_assessed_assignment, create_result
from tests.support.client import record_statements
from tests.support.factories import create_class, create_membership


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("performance", 12),
        ("at-risk", 6),
        ("usage", 6),
        ("teachers", 5),
        ("classes/{class_id}", 16),
        ("students/{student_id}", 14),
    ],
)
def test_report_runs_a_fixed_number_of_statements(
    manager_client, school, school_class, student, classmate, path, expected_count
):
    for _ in range(3):
        other_class = create_class(school, [create_membership(school, Role.TEACHER)], [student])
        create_result(create_assessed_assignment(other_class), student, 70)
        create_result(create_assessed_assignment(school_class), classmate, 70)
    scan_source_changes()
    url = "/analytics/" + path.format(class_id=school_class.id, student_id=student.id)

    with record_statements() as statements:
        manager_client.get(url)

    assert len(statements) == expected_count
