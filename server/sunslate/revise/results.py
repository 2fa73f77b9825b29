"""The Revise source of results, each dated by its release."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Select, select, type_coerce

from sunslate.assessments.models import Assessment
from sunslate.assignments.models import Assignment
from sunslate.extensions import db
from sunslate.revise.schemas import ReviseResult
from sunslate.schools.models import Membership
from sunslate.submissions.access import is_result_of
from sunslate.submissions.models import Submission
from sunslate.submissions.results import select_results


def select_entries(student: Membership, search: str) -> Select[UUID, UUID, datetime]:
    released_at = type_coerce(Submission.released_at, DateTime(timezone=True))
    return (
        select(Submission.id, Assignment.class_id, released_at)
        .join(Submission.assignment)
        .join(Submission.assessment)
        .where(is_result_of(student), Assessment.title.icontains(search, autoescape=True))
    )


def load_contents(student: Membership, ids: Sequence[UUID]) -> dict[UUID, ReviseResult]:
    submissions = db.session.scalars(select_results(student).where(Submission.id.in_(ids)))
    return {submission.id: ReviseResult(result=submission) for submission in submissions}
