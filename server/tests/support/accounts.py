"""Invitations, mailed links and access codes."""

import re
from datetime import timedelta
from uuid import uuid4

from sunslate.access_codes.codes import derive_code
from sunslate.access_codes.models import AccessCode
from sunslate.access_codes.service import issue_access_codes
from sunslate.accounts.invitations import invite_memberships
from sunslate.accounts.models import EmailToken, EmailTokenPurpose
from sunslate.auth.models import Language
from sunslate.auth.tokens import generate_token, hash_token
from sunslate.clock import get_current_time
from sunslate.extensions import db, mailer
from sunslate.schools.models import Membership, MembershipStatus, Role
from sunslate.transactions import commit_transaction
from tests.support.factories import PASSWORD, create_enrolment, save_record

NEW_PASSWORD = "another long password"


def create_invited_membership(school, **overrides):
    defaults = {
        "org_id": school.org_id,
        "school_id": school.id,
        "role": Role.TEACHER,
        "display_name": "Nisha Verma",
        "email": f"{uuid4().hex[:12]}@school.example",
        "status": MembershipStatus.INVITED,
    }
    return save_record(Membership, defaults, overrides)


def create_student_with_code(school_class, display_name="Kabir Shah"):
    student = create_invited_membership(
        school_class.school,
        role=Role.STUDENT,
        display_name=display_name,
        email=None,
        status=MembershipStatus.ACTIVE,
    )
    issue_access_codes([student])
    create_enrolment(school_class, student)
    return student


def get_code(student):
    return derive_code(db.session.get(AccessCode, student.id).seed)


def create_email_token(email, **overrides):
    """Return the token of a password reset that has been mailed to `email`."""
    token = generate_token()
    defaults = {
        "purpose": EmailTokenPurpose.PASSWORD_RESET,
        "email": email,
        "language": Language.ENGLISH,
        "token_hash": hash_token(token),
        "expires_at": get_current_time() + timedelta(hours=1),
    }
    save_record(EmailToken, defaults, overrides)
    return token


def extract_token(message):
    return re.search(r"/links/(\S+)", message.body)[1]


def send_invitation(membership):
    """Invite `membership`, and return the token of the mailed link."""
    with mailer.record_messages() as messages:
        invite_memberships([membership])
        commit_transaction()
    return extract_token(messages[0])


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def redeem_token(client, token, **overrides):
    body = {"token": token, "password": NEW_PASSWORD, **overrides}
    return client.post("/auth/email-tokens/redeem", json=body)
