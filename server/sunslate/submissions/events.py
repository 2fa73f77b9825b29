from sunslate.assignments.models import Assignment
from sunslate.assignments.service import assignment_dates_changed
from sunslate.submissions.rules import apply_rule_change


@assignment_dates_changed.connect
def apply_assignment_dates(assignment: Assignment) -> None:
    apply_rule_change(Assignment.id == assignment.id)
