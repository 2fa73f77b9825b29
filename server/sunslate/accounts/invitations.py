"""Invitations: memberships that have an address and wait for its owner."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, insert, update

from sunslate.accounts.models import EmailToken, EmailTokenPurpose
from sunslate.accounts.token_mail import mail_unsent_tokens
from sunslate.auth.models import Language, User
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import Membership, MembershipStatus
from sunslate.transactions import run_after_commit

INVITATION_LIFETIME = timedelta(days=14)


def invite_memberships(
    memberships: Sequence[Membership], language: Language = Language.ENGLISH
) -> None:
    """Have the worker mail each of `memberships` a link, which replaces its previous one.

    `language` applies to recipients who have no account, and thus no language of their own.
    """
    if not memberships:
        return
    revoke_invitations(memberships)
    expires_at = get_current_time() + INVITATION_LIFETIME
    rows = [
        {
            "purpose": EmailTokenPurpose.INVITATION,
            "email": membership.email,
            "language": language,
            "membership_id": membership.id,
            "expires_at": expires_at,
        }
        for membership in memberships
    ]
    db.session.execute(insert(EmailToken), rows)
    run_after_commit(mail_unsent_tokens.delay)


def revoke_invitations(memberships: Sequence[Membership]) -> None:
    db.session.flush()
    membership_ids = [membership.id for membership in memberships]
    db.session.execute(
        delete(EmailToken).where(EmailToken.membership_id.in_(membership_ids)),
        execution_options={"synchronize_session": False},
    )


def accept_invitations(user: User) -> None:
    """Give `user`, whose address is verified, every membership that is offered to it."""
    accepted = db.session.scalars(
        update(Membership)
        .where(Membership.is_offered_to(user.email))
        .values(user_id=user.id, status=MembershipStatus.ACTIVE)
        .returning(Membership)
    ).all()
    revoke_invitations(accepted)
