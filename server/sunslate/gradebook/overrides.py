"""Changes an assigned assessment's rules for its class or for one student, also mid-attempt."""

from sunslate.assessments.models import Assessment
from sunslate.assignments.assessment_models import AssessmentOverride
from sunslate.assignments.assessment_windows import set_class_window
from sunslate.assignments.models import Assignment
from sunslate.assignments.schemas import TimeWindow
from sunslate.classes.models import Enrolment
from sunslate.extensions import db
from sunslate.gradebook.schemas import OverrideSave
from sunslate.schools.models import Membership
from sunslate.submissions.rules import announce_rules, apply_rule_change, extend_deadlines


def save_override(
    assignment: Assignment, assessment: Assessment, student: Membership, save: OverrideSave
) -> AssessmentOverride:
    override = db.session.merge(
        AssessmentOverride(
            assignment_id=assignment.id,
            assessment_id=assessment.id,
            student_id=student.id,
            **dict(save),
        )
    )
    conditions = (Assignment.id == assignment.id, Assessment.id == assessment.id)
    extend_deadlines(*conditions)
    announce_rules(*conditions, Enrolment.student_id == student.id)
    return override


def save_window(assignment: Assignment, assessment: Assessment, window: TimeWindow) -> None:
    set_class_window(assignment, assessment, window)
    apply_rule_change(Assignment.id == assignment.id, Assessment.id == assessment.id)
