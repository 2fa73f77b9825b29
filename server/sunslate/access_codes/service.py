"""Issues, verifies and revokes access codes."""

from collections.abc import Sequence

import segno
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from sunslate.access_codes.codes import derive_code, hash_code
from sunslate.access_codes.models import AccessCode
from sunslate.access_codes.schemas import AccessCodeDetail
from sunslate.accounts.invitations import revoke_invitations
from sunslate.accounts.sessions import revoke_sessions
from sunslate.auth.models import AuthSession
from sunslate.auth.tokens import generate_token
from sunslate.errors import UnauthenticatedError
from sunslate.extensions import db
from sunslate.realtime.models import SocketConnection
from sunslate.realtime.service import disconnect_sockets
from sunslate.schools.models import Membership, MembershipStatus


def issue_access_codes(students: Sequence[Membership]) -> None:
    """Give a code to each of `students` that has none."""
    if not students:
        return
    db.session.flush()
    seeds = {student.id: generate_token() for student in students}
    rows = [
        {"membership_id": student_id, "seed": seed, "code_hash": hash_code(derive_code(seed))}
        for student_id, seed in seeds.items()
    ]
    statement = insert(AccessCode).on_conflict_do_nothing(index_elements=["membership_id"])
    db.session.execute(statement, rows)


def reissue_access_code(access_code: AccessCode) -> None:
    access_code.seed = generate_token()
    access_code.code_hash = hash_code(derive_code(access_code.seed))
    revoke_sessions(AuthSession.membership_id == access_code.membership_id)


def reveal_access_code(access_code: AccessCode) -> AccessCodeDetail:
    code = derive_code(access_code.seed)
    # The hash changes only after SECRET_KEY has, and the code that is shown must always work.
    access_code.code_hash = hash_code(code)
    qr_code = segno.make_qr(f"sunslate://access-codes/{code}", error="Q")
    return AccessCodeDetail(
        student=access_code.student,
        school_name=access_code.student.require_school().name,
        code=code,
        qr_svg=qr_code.svg_inline(omitsize=True, light="#fff", svgclass=None, lineclass=None),
    )


def authenticate_student(code: str) -> Membership:
    student = db.session.scalar(
        select(Membership)
        .join(AccessCode)
        .where(
            AccessCode.code_hash == hash_code(code), Membership.status == MembershipStatus.ACTIVE
        )
        # A concurrent reissue waits for this sign-in, and then revokes its session too.
        .with_for_update(read=True, of=AccessCode)
    )
    if student is None:
        raise UnauthenticatedError("invalid_access_code", "No active student has this access code")
    return student


def revoke_access_code(student: Membership) -> None:
    db.session.execute(delete(AccessCode).where(AccessCode.membership_id == student.id))
    revoke_sessions(AuthSession.membership_id == student.id)


def revoke_membership_access(membership: Membership) -> None:
    """Revoke the invitation, code, code sessions and sockets of a removed `membership`."""
    revoke_invitations([membership])
    revoke_access_code(membership)
    disconnect_sockets(SocketConnection.membership_id == membership.id)
