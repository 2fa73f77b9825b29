from sunslate.assignments.models import Assignment
from sunslate.assignments.service import assignment_dates_changed
from sunslate.submissions.rules import extend_deadlines


@assignment_dates_changed.connect
def extend_assignment_deadlines(assignment: Assignment) -> None:
    extend_deadlines(Assignment.id == assignment.id)
