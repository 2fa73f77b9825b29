"""The assessments of a teacher's active classes that have submissions to grade or to release."""

from sqlalchemy import func, or_, select

from sunslate.assessments.models import Assessment
from sunslate.assignments.models import Assignment
from sunslate.classes.access import is_class_teacher
from sunslate.classes.models import Class
from sunslate.extensions import db
from sunslate.gradebook.schemas import GradingQueueItem, GradingQueuePage
from sunslate.schemas import PageQuery
from sunslate.schools.models import Membership
from sunslate.submissions.models import Submission, SubmissionStatus

NEEDS_GRADING = or_(Submission.status == SubmissionStatus.SUBMITTED, Submission.has_unseen_answers)


def list_grading_queue(teacher: Membership, query: PageQuery) -> GradingQueuePage:
    """List the assessment that has waited longest first."""
    statement = (
        select(Class, Assessment, func.count().filter(NEEDS_GRADING), func.count())
        .select_from(Submission)
        .join(Submission.assessment)
        .join(Submission.assignment)
        .join(Assignment.school_class)
        .where(is_class_teacher(teacher, Class.id), Class.archived_at.is_(None))
        .where(or_(NEEDS_GRADING, Submission.status == SubmissionStatus.GRADED))
        .group_by(Class.id, Assessment.id)
        .order_by(func.min(Submission.submitted_at), Class.id, Assessment.id)
    )
    rows, next_offset = query.split_rows(db.session.execute(query.limit_statement(statement)).all())
    items = [
        GradingQueueItem(
            school_class=school_class,
            assessment_id=assessment.id,
            title=assessment.title,
            to_grade_count=to_grade_count,
            to_release_count=total_count - to_grade_count,
        )
        for school_class, assessment, to_grade_count, total_count in rows
    ]
    return GradingQueuePage(items=items, next_offset=next_offset)
