from datetime import timedelta

from flask import Blueprint, request
from sqlalchemy import update

from sunslate.auth.access import allow_anonymous
from sunslate.extensions import db
from sunslate.submissions.models import Submission

blueprint = Blueprint("e2e_clock", __name__)


@blueprint.post("/e2e/students/<uuid:student_id>/advance-clock")
@allow_anonymous
def advance_student_clock(student_id):
    """Age one student's attempts by `seconds`. Parallel tests share the real clock."""
    elapsed = timedelta(seconds=request.json["seconds"])
    db.session.execute(
        update(Submission)
        .where(Submission.student_id == student_id)
        .values(
            started_at=Submission.started_at - elapsed, deadline_at=Submission.deadline_at - elapsed
        )
    )
    return "", 204
