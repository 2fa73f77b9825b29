"""The membership that a request acts as, and the rule that every feature's access module applies.

A record outside the membership's schools is 404. One inside them that it may not use is 403.
"""

from functools import cache
from typing import TypeVar
from uuid import UUID

from flask import request
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, literal, select
from sqlalchemy.orm.attributes import set_committed_value

from sunslate.auth.access import get_current_session
from sunslate.auth.models import AuthSession
from sunslate.auth.tokens import hash_token
from sunslate.clock import get_current_time
from sunslate.errors import ForbiddenError, NotFoundError
from sunslate.extensions import db
from sunslate.schools.models import Membership, Role, School

Model = TypeVar("Model")

MEMBERSHIP_HEADER = "X-Membership-Id"


def select_session_membership_ids() -> Select[UUID]:
    """The statement takes the result of `build_session_parameters`."""
    return (
        select(Membership.id)
        .select_from(AuthSession)
        .outerjoin(AuthSession.active_memberships)
        .where(AuthSession.token_hash == bindparam("token_hash"))
        .where(AuthSession.expires_at > bindparam("now"))
    )


@cache
def select_session() -> Select[AuthSession, Membership, School]:
    """Every request runs this, so it is built only once, and avoids the slower `joinedload`."""
    return (
        select_session_membership_ids()
        .outerjoin(Membership.school)
        .with_only_columns(AuthSession, Membership, School)
        .order_by(Membership.created_at, Membership.id)
    )


def build_session_parameters(token: str) -> dict[str, object]:
    return {"token_hash": hash_token(token), "now": get_current_time()}


def find_session(token: str) -> AuthSession | None:
    """Return the unexpired session of `token`, with its memberships and their schools loaded."""
    rows = db.session.execute(select_session(), build_session_parameters(token)).all()
    if not rows:
        return None
    session = rows[0][0]
    schools_by_membership = {membership: school for _, membership, school in rows if membership}
    set_committed_value(session, "active_memberships", list(schools_by_membership))
    for membership, school in schools_by_membership.items():
        set_committed_value(membership, "school", school)
    return session


def list_session_memberships(session: AuthSession) -> list[Membership]:
    """Return the active memberships of `session`, including those that this request has added."""
    db.session.flush()
    db.session.expire(session, ["active_memberships"])
    return session.active_memberships


def get_session_membership(session: AuthSession, membership_id: str | None) -> Membership:
    """Return the active membership `membership_id` of `session`, or its oldest if that is None."""
    for membership in session.active_memberships:
        if membership_id in (None, str(membership.id)):
            return membership
    raise ForbiddenError("The session has no such active membership", "membership_required")


def get_current_membership() -> Membership:
    return get_session_membership(get_current_session(), request.headers.get(MEMBERSHIP_HEADER))


def require_role(membership: Membership, *roles: Role) -> None:
    if membership.role not in roles:
        raise ForbiddenError(f"Role {membership.role} is not one of: {', '.join(roles)}")


def has_role(membership: Membership, *roles: Role) -> ColumnElement[bool]:
    return literal(membership.role in roles)


def is_school_in_scope(
    membership: Membership, school_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Match the membership's school or, for a group manager, every school of the organisation."""
    if membership.role is Role.GROUP_MANAGER:
        school_ids = select(School.id).where(School.org_id == membership.org_id)
        return school_id.in_(school_ids.correlate(None))
    return school_id == membership.school_id


def load_authorised_record(
    statement: Select[Model], *, is_in_scope: ColumnElement[bool], is_allowed: ColumnElement[bool]
) -> Model:
    """Load and authorise the one record that `statement` selects, in one query."""
    model_name = statement.column_descriptions[0]["name"]
    row = db.session.execute(statement.add_columns(is_allowed).where(is_in_scope)).one_or_none()
    if row is None:
        raise NotFoundError(f"{model_name} not found")
    record: Model
    record, has_permission = row
    if not has_permission:
        raise ForbiddenError(f"The membership lacks this permission on the {model_name}")
    return record


def get_school(membership: Membership, school_id: UUID, *roles: Role) -> School:
    """Return the school if `membership` holds one of `roles` in it."""
    return load_authorised_record(
        select(School).where(School.id == school_id),
        is_in_scope=is_school_in_scope(membership, School.id),
        is_allowed=has_role(membership, *roles),
    )
