"""The vocabulary of the access table: who sends a request, and who may."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto
from typing import NamedTuple

from sunslate.classes.models import Class
from sunslate.schools.models import Membership, Role, School


class Relation(Enum):
    """An actor's relation to the scenario's class. CLASS is its teacher or its student."""

    CLASS = auto()
    SCHOOL = auto()
    ORGANISATION = auto()
    NONE = auto()


class Actor(NamedTuple):
    role: Role
    relation: Relation

    def __repr__(self):
        return f"{self.role}@{self.relation.name}"


CLASS_TEACHER = {Actor(Role.TEACHER, Relation.CLASS)}
CLASS_STUDENT = {Actor(Role.STUDENT, Relation.CLASS)}
ALL_ACTORS = (
    CLASS_TEACHER
    | CLASS_STUDENT
    | {Actor(role, relation) for role in Role for relation in set(Relation) - {Relation.CLASS}}
)


def is_in_school(actor):
    if actor.role is Role.GROUP_MANAGER:
        return actor.relation is not Relation.NONE
    return actor.relation in (Relation.CLASS, Relation.SCHOOL)


def select_actors(*roles):
    """Return the actors with one of `roles`, from every school."""
    return {actor for actor in ALL_ACTORS if actor.role in roles}


def select_school_actors(*roles):
    """Return the actors that hold one of `roles` in the scenario's school."""
    return set(filter(is_in_school, select_actors(*roles)))


@dataclass
class Scenario:
    school: School
    school_class: Class
    teacher: Membership
    student: Membership


class Target(Enum):
    RECORD = auto()
    """A record of the scenario's school. Refused with 403 inside that school, else with 404."""
    OWN_DATA = auto()
    """Data of the actor's own. Refused with 403."""
    PUBLIC = auto()
    """Needs no session."""


@dataclass
class AccessCase:
    """One row of the access table.

    `build_request` creates the records that the route needs and returns the arguments of
    `client.open`: `path`, and `json` or `data` if there is a body.
    """

    route: str
    target: Target
    allowed: set[Actor]
    build_request: Callable[[Scenario], dict]


ACCESS_CASES = []


def define_access(route, target, allowed=ALL_ACTORS):
    """Add the decorated request builder to the access table as the row of `route`."""

    def register_case(build_request):
        ACCESS_CASES.append(AccessCase(route, target, allowed, build_request))
        return build_request

    return register_case
