"""Indexes the identities of an import: the school's members, and those that its rows add."""

from collections import defaultdict
from dataclasses import dataclass, field

from sqlalchemy import select

from sunslate.extensions import db
from sunslate.roster.access import is_roster_member
from sunslate.roster.class_members import find_class_codes
from sunslate.roster.table import clean_text
from sunslate.schools.models import Membership, Role, School


def build_match_key(text: str) -> str:
    """Return the form in which names and class codes are compared."""
    return clean_text(text).casefold().replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")


@dataclass(eq=False)
class Identity:
    """One membership. `membership` is None for one that the import would create."""

    name: str
    role: Role
    email: str | None
    external_id: str | None
    class_keys: set[str] = field(default_factory=set)
    membership: Membership | None = None

    def has_name(self, name: str) -> bool:
        return build_match_key(name) == build_match_key(self.name)

    def has_new_external_id(self) -> bool:
        """Return whether the import adds `external_id` to an existing membership."""
        return self.membership is not None and self.external_id != self.membership.external_id


class Directory:
    def __init__(self) -> None:
        self.identities_by_email: dict[str, list[Identity]] = defaultdict(list)
        self.students_by_external_id: dict[str, Identity] = {}
        self.existing_students_by_name: dict[str, list[Identity]] = defaultdict(list)

    def add_identity(self, identity: Identity) -> Identity:
        if identity.email:
            self.identities_by_email[identity.email].append(identity)
        if identity.external_id:
            self.students_by_external_id[identity.external_id] = identity
        if identity.membership and identity.role is Role.STUDENT:
            self.existing_students_by_name[build_match_key(identity.name)].append(identity)
        return identity


def load_directory(school: School) -> Directory:
    members = db.session.scalars(
        select(Membership)
        .where(is_roster_member(school))
        .order_by(Membership.created_at, Membership.id)
    ).all()
    class_codes = find_class_codes(school)
    directory = Directory()
    for member in members:
        identity = Identity(
            name=member.display_name,
            role=member.role,
            email=member.email,
            external_id=member.external_id,
            class_keys={build_match_key(code) for code in class_codes[str(member.id)]},
            membership=member,
        )
        directory.add_identity(identity)
    return directory
