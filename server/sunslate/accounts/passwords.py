from sqlalchemy import delete
from werkzeug.security import check_password_hash, generate_password_hash

from sunslate.accounts.models import EmailToken, EmailTokenPurpose
from sunslate.auth.models import User
from sunslate.errors import InvalidInputError
from sunslate.extensions import db

MIN_PASSWORD_LENGTH = 8


def verify_password(user: User, password: str) -> None:
    if not check_password_hash(user.password_hash, password):
        raise InvalidInputError("incorrect_password", "The password is incorrect")


def set_password(user: User, password: str) -> None:
    """Store `password`, and revoke every mailed link that could replace it."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidInputError(
            "invalid_input", f"password has fewer than {MIN_PASSWORD_LENGTH} characters"
        )
    user.password_hash = generate_password_hash(password)
    db.session.execute(
        delete(EmailToken).where(
            EmailToken.email == user.email, EmailToken.purpose != EmailTokenPurpose.INVITATION
        )
    )
