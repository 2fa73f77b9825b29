"""Invitations: memberships that have an address and wait for its owner."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, insert

from sunslate.accounts.models import EmailToken, EmailTokenPurpose
from sunslate.auth.models import Language
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import Membership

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


def revoke_invitations(memberships: Sequence[Membership]) -> None:
    db.session.flush()
    membership_ids = [membership.id for membership in memberships]
    db.session.execute(
        delete(EmailToken).where(EmailToken.membership_id.in_(membership_ids)),
        execution_options={"synchronize_session": False},
    )
