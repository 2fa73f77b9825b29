from threading import Lock

from sqlalchemy import delete
from werkzeug.security import check_password_hash, generate_password_hash

from sunslate.accounts.models import EmailToken, EmailTokenPurpose
from sunslate.auth.models import User
from sunslate.errors import InvalidInputError
from sunslate.extensions import db

MIN_PASSWORD_LENGTH = 8

# A hash releases the GIL, so a class that signs in would otherwise run several on each core.
hashing_lock = Lock()


def hash_password(password: str) -> str:
    with hashing_lock:
        return generate_password_hash(password)


def check_password(user: User, password: str) -> bool:
    with hashing_lock:
        return check_password_hash(user.password_hash, password)


def verify_password(user: User, password: str) -> None:
    if not check_password(user, password):
        raise InvalidInputError("incorrect_password", "The password is incorrect")


def set_password(user: User, password: str) -> None:
    """Store `password`, and revoke every mailed link that could replace it."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidInputError(
            "invalid_input", f"password has fewer than {MIN_PASSWORD_LENGTH} characters"
        )
    user.password_hash = hash_password(password)
    db.session.execute(
        delete(EmailToken).where(
            EmailToken.email == user.email, EmailToken.purpose != EmailTokenPurpose.INVITATION
        )
    )
