"""Generates and mails email tokens in the worker.

A request only inserts a row, so its duration does not reveal whether the address has an account.
"""

from flask_babel import force_locale, gettext
from sqlalchemy import Select, exists, select
from sqlalchemy.orm import joinedload, selectinload

from sunslate.accounts.models import EmailToken, EmailTokenPurpose
from sunslate.auth.tokens import generate_token, hash_token
from sunslate.clock import get_current_time
from sunslate.config import get_settings
from sunslate.extensions import db
from sunslate.jobs import register_task
from sunslate.mail.service import MailContent, MailLink, queue_mail
from sunslate.schools.models import Membership
from sunslate.transactions import commit_transaction

BATCH_SIZE = 200


def select_unsent_tokens() -> Select[EmailToken]:
    return select(EmailToken).where(
        EmailToken.token_hash.is_(None), EmailToken.expires_at > get_current_time()
    )


@register_task
def mail_unsent_tokens() -> None:
    statement = (
        select_unsent_tokens()
        .options(
            selectinload(EmailToken.user),
            selectinload(EmailToken.membership).options(
                joinedload(Membership.school), joinedload(Membership.organisation)
            ),
        )
        .order_by(EmailToken.expires_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while email_tokens := db.session.scalars(statement).all():
        for email_token in email_tokens:
            mail_token(email_token)
        commit_transaction()


def mail_token(email_token: EmailToken) -> None:
    if is_reset_of_unknown_address(email_token):
        db.session.delete(email_token)
        return
    token = generate_token()
    email_token.token_hash = hash_token(token)
    if email_token.user:
        email_token.language = email_token.user.language
    url = get_settings().build_public_url(f"/links/{token}")
    # A link that its recipient has just requested must not wait for an import's invitations.
    is_urgent = email_token.purpose is not EmailTokenPurpose.INVITATION
    with force_locale(email_token.language):
        queue_mail([email_token.email], build_content(email_token, url), is_urgent=is_urgent)


def is_reset_of_unknown_address(email_token: EmailToken) -> bool:
    """An invited address is known: its owner often tries "Forgot password" first."""
    if email_token.purpose is not EmailTokenPurpose.PASSWORD_RESET or email_token.user:
        return False
    return not db.session.scalar(
        select(exists().where(Membership.is_offered_to(email_token.email)))
    )


def build_content(email_token: EmailToken, url: str) -> MailContent:
    if email_token.school_name is not None:
        return build_invitation_content(email_token.school_name, url)
    return build_reset_content(url) if email_token.user else build_sign_up_content(url)


def build_invitation_content(school_name: str, url: str) -> MailContent:
    return MailContent(
        subject=gettext("Join %(school)s on Sunslate", school=school_name),
        paragraphs=[
            gettext(
                "%(school)s uses Sunslate for lessons, homework and results, and has invited you.",
                school=school_name,
            )
        ],
        link=MailLink(gettext("Accept invitation"), url),
        footnote=gettext("The link works once, for 14 days."),
    )


def build_sign_up_content(url: str) -> MailContent:
    return MailContent(
        subject=gettext("Finish creating your account"),
        paragraphs=[gettext("Welcome to Sunslate. Choose a password, and your account is ready.")],
        link=MailLink(gettext("Create account"), url),
        footnote=build_requested_link_footnote(),
    )


def build_reset_content(url: str) -> MailContent:
    return MailContent(
        subject=gettext("Reset your Sunslate password"),
        paragraphs=[
            gettext(
                "This address has a Sunslate account. If you forgot its password, choose a new one."
            )
        ],
        link=MailLink(gettext("Choose a new password"), url),
        footnote=build_requested_link_footnote(),
    )


def build_requested_link_footnote() -> str:
    return gettext(
        "The link works once, for 2 hours. If you didn't ask for it, ignore this e-mail."
    )
