"""Records a student's progress. Reports are idempotent, and progress never decreases."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from sunslate.assignments.models import ActivityProgress, Assignment
from sunslate.assignments.playback import calculate_video_percent, merge_ranges
from sunslate.assignments.schemas import CompletionChange, ProgressReport
from sunslate.classes.models import ClassTeacher
from sunslate.clock import get_current_time
from sunslate.errors import InvalidInputError
from sunslate.extensions import db
from sunslate.plans.models import Activity, ActivityPhase, ActivityType
from sunslate.realtime.service import emit_to_memberships
from sunslate.schools.models import Membership
from sunslate.usage.models import UsageEventKind
from sunslate.usage.service import record_usage_event


def record_progress(
    student: Membership, assignment: Assignment, activity: Activity, report: ProgressReport
) -> ActivityProgress:
    if activity.type is ActivityType.ASSESSMENT:
        raise InvalidInputError("invalid_input", "Only a submission completes an assessment")
    progress = lock_progress(student, assignment, activity)
    if activity.type is ActivityType.VIDEO:
        apply_playback(progress, report)
    else:
        progress.percent = 100
    if progress.percent == 100 and progress.completed_at is None:
        progress.completed_at = get_current_time()
        record_usage_event(
            student,
            UsageEventKind.ACTIVITY_COMPLETED,
            grade=assignment.school_class.grade,
            subject=assignment.school_class.subject,
        )
        if activity.phase is ActivityPhase.HOME:
            announce_completion(assignment.class_id)
    return progress


def announce_completion(class_id: UUID) -> None:
    teacher_ids = db.session.scalars(select(ClassTeacher.teacher_id).filter_by(class_id=class_id))
    emit_to_memberships("completion:change", CompletionChange(class_id=class_id), teacher_ids)


def lock_progress(
    student: Membership, assignment: Assignment, activity: Activity
) -> ActivityProgress:
    """Insert the row if it is missing, and return it locked. The no-op update takes the lock."""
    return db.session.scalars(
        insert(ActivityProgress)
        .values(assignment_id=assignment.id, student_id=student.id, activity_id=activity.id)
        .on_conflict_do_update(
            index_elements=["assignment_id", "student_id", "activity_id"],
            set_={"percent": ActivityProgress.percent},
        )
        .returning(ActivityProgress)
    ).one()


def apply_playback(progress: ActivityProgress, report: ProgressReport) -> None:
    if report.duration_sec == 0:
        raise InvalidInputError("invalid_input", "durationSec must be positive for a video")
    progress.played_ranges = merge_ranges([*progress.played_ranges, *report.played_ranges])
    progress.position_sec = report.position_sec
    percent = calculate_video_percent(progress.played_ranges, report.duration_sec)
    progress.percent = max(progress.percent, percent)
