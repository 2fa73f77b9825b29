"""Functions that commit one valid record. Keyword arguments override its columns."""

from datetime import timedelta
from uuid import uuid4

from werkzeug.security import generate_password_hash

from sunslate.assignments.models import Assignment
from sunslate.auth.models import AuthSession, User
from sunslate.auth.tokens import generate_token, hash_token
from sunslate.classes.models import Class, Enrolment
from sunslate.clock import get_current_date, get_current_time
from sunslate.config import get_settings
from sunslate.extensions import db
from sunslate.media.models import MediaFile, MediaKind
from sunslate.plans.models import Activity, ActivityPhase, ActivityType, LessonPlan, PlanStatus
from sunslate.schools.models import (
    Membership,
    MembershipStatus,
    Organisation,
    OrganisationType,
    Role,
    School,
)

PASSWORD = "correct horse battery"
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")
MP4_CONTENT = b"\x00\x00\x00\x20ftypisom\x00\x00\x02\x00isomiso2avc1mp41" + bytes(range(256))


def save_record(model, defaults, overrides=None):
    record = model(**{**defaults, **(overrides or {})})
    db.session.add(record)
    db.session.commit()
    return record


def create_school(organisation=None, **overrides):
    organisation = organisation or Organisation(name="Horizon Schools", type=OrganisationType.GROUP)
    defaults = {"organisation": organisation, "name": "Riverside", "timezone": "Asia/Kolkata"}
    return save_record(School, defaults, overrides)


def create_user(**overrides):
    email = f"{uuid4().hex[:12]}@school.example"
    defaults = {"email": email, "name": "Sam Lee", "password_hash": PASSWORD_HASH}
    return save_record(User, defaults, overrides)


def create_membership(school, role, user=None, **overrides):
    user = user or create_user()
    defaults = {
        "user": user,
        "org_id": school.org_id,
        "school_id": None if role is Role.GROUP_MANAGER else school.id,
        "role": role,
        "display_name": user.name,
        "email": user.email,
        "status": MembershipStatus.ACTIVE,
    }
    return save_record(Membership, defaults, overrides)


def create_session_token(user):
    token = generate_token()
    expires_at = get_current_time() + timedelta(days=30)
    save_record(
        AuthSession, {"token_hash": hash_token(token), "user": user, "expires_at": expires_at}
    )
    return token


def create_class(school, teachers=(), students=(), **overrides):
    defaults = {
        "school": school,
        "code": uuid4().hex[:6],
        "grade": "8",
        "subject": "Maths",
        "term": "Term 2",
        "teachers": list(teachers),
    }
    school_class = save_record(Class, defaults, overrides)
    for student in students:
        create_enrolment(school_class, student)
    return school_class


def create_enrolment(school_class, student, **overrides):
    defaults = {
        "class_id": school_class.id,
        "student_id": student.id,
        "enrolled_at": get_current_time() - timedelta(days=365),
    }
    return save_record(Enrolment, defaults, overrides)


def create_media_file(uploader, content=MP4_CONTENT, **overrides):
    defaults = {
        "school_id": uploader.school_id,
        "uploader_id": uploader.id,
        "kind": MediaKind.VIDEO,
        "file_name": "lesson.mp4",
        "storage_name": f"{uuid4()}.mp4",
        "size_bytes": len(content),
    }
    media_file = save_record(MediaFile, defaults, overrides)
    (get_settings().media_directory / media_file.storage_name).write_bytes(content)
    return media_file


def create_plan(owner, **overrides):
    defaults = {"school_id": owner.school_id, "owner_id": owner.id, "title": "Fractions"}
    return save_record(LessonPlan, defaults, overrides)


def create_activity(plan, **overrides):
    """Add a home pre-read to `plan`. It is published unless the plan is a draft."""
    defaults = {
        "plan_id": plan.id,
        "order": len(plan.activities),
        "phase": ActivityPhase.HOME,
        "type": ActivityType.PREREAD,
        "title": "Halves and quarters",
        "body": "<p>Two quarters make a half.</p>",
        "published_at": None if plan.status is PlanStatus.DRAFT else get_current_time(),
    }
    activity = save_record(Activity, defaults, overrides)
    db.session.expire(plan)
    return activity


def create_published_plan(owner, **overrides):
    plan = create_plan(owner, status=PlanStatus.PUBLISHED, **overrides)
    create_activity(plan)
    return plan


def create_assignment(plan, school_class, **overrides):
    defaults = {
        "plan": plan,
        "school_class": school_class,
        "start_date": get_current_date(school_class.school.timezone),
        "due_at": get_current_time() + timedelta(days=2),
    }
    return save_record(Assignment, defaults, overrides)
