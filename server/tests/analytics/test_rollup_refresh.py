from uuid import uuid4

import pytest
from sqlalchemy import delete, func, select, update

from sunslate.analytics import rollups
from sunslate.analytics.models import (
    AssignmentRollup,
    ClassRiskRollup,
    SchoolRiskRollup,
    SourceChange,
    StudentRollup,
    UsageRollup,
)
from sunslate.analytics.tasks import refresh_rollups, scan_source_changes
from sunslate.extensions import db
from sunslate.submissions.models import Submission, SubmissionStatus
from sunslate.usage.models import UsageEventKind
from tests.support.analytics_factories import create_progress, create_result, create_usage_event


@pytest.fixture
def result(assignment, student):
    """A result of 70% whose change has not been applied yet."""
    scan_source_changes()
    return create_result(assignment, student, 70)


def read_result_sum():
    return db.session.scalar(select(AssignmentRollup.result_permille_sum))


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def raise_connection_error(*_arguments):
    raise ConnectionError


def test_change_survives_a_failed_refresh(result, monkeypatch):
    monkeypatch.setattr(rollups, "replace_rows", raise_connection_error)
    with pytest.raises(ConnectionError):
        refresh_rollups()
    monkeypatch.undo()

    scan_source_changes()

    assert read_result_sum() == 700


def test_change_survives_a_lost_task_message(result, monkeypatch):
    monkeypatch.setattr(refresh_rollups, "delay", lambda: None)
    scan_source_changes()
    monkeypatch.undo()

    scan_source_changes()

    assert read_result_sum() == 700


def test_write_that_commits_after_a_refresh_is_applied_by_the_next(result):
    with db.engine.begin() as writer:
        writer.execute(update(Submission).values(auto_score=90, total_score=90))
        scan_source_changes()

    scan_source_changes()

    assert read_result_sum() == 900


def test_refresh_leaves_the_changes_to_a_running_refresh(result):
    with db.engine.begin() as other_worker:
        other_worker.execute(select(func.pg_advisory_xact_lock(rollups.WRITER_LOCK_KEY)))
        scan_source_changes()

    assert count_rows(SourceChange) == 1


def test_one_scan_applies_every_batch(assignment, monkeypatch):
    monkeypatch.setattr(rollups, "CHANGE_BATCH_SIZE", count_rows(SourceChange) - 1)

    scan_source_changes()

    assert count_rows(SourceChange) == 0


def test_change_during_a_refresh_waits_for_the_next_scan(result, monkeypatch):
    scores = iter([90])

    def change_score(_assignment_ids):
        for score in scores:
            with db.engine.begin() as writer:
                writer.execute(update(Submission).values(auto_score=score, total_score=score))
        return set()

    monkeypatch.setattr(rollups, "replace_performance_rollups", change_score)

    scan_source_changes()

    assert count_rows(SourceChange) == 1


def test_refresh_accepts_more_assignments_than_a_statement_has_parameters(result):
    assignment_ids = {result.assignment_id, *(uuid4() for _ in range(2**16))}

    rollups.replace_performance_rollups(assignment_ids)

    assert read_result_sum() == 700


def test_refresh_reports_only_the_students_whose_rows_changed(classmate, result):
    assert rollups.replace_performance_rollups({result.assignment_id}) == {result.student_id}


def test_work_that_affects_no_figure_records_no_change(assignment, student):
    scan_source_changes()

    create_progress(assignment, student, percent=40)
    create_result(assignment, student, 70, status=SubmissionStatus.GRADED)

    assert count_rows(SourceChange) == 0


def test_deleted_assignment_loses_its_rollups(assignment):
    scan_source_changes()
    db.session.delete(assignment)
    db.session.commit()

    scan_source_changes()

    assert count_rows(AssignmentRollup) == count_rows(StudentRollup) == 0


def test_command_rebuilds_rollups_without_recorded_changes(app, result, teacher):
    create_usage_event(teacher, UsageEventKind.SIGN_IN)
    db.session.execute(delete(SourceChange))
    db.session.commit()

    app.test_cli_runner().invoke(args=["analytics", "rebuild-rollups"], catch_exceptions=False)

    assert (read_result_sum(), count_rows(UsageRollup)) == (700, 1)
    assert count_rows(SchoolRiskRollup) == count_rows(ClassRiskRollup) == 1
