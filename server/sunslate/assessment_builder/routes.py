from uuid import UUID

from apiflask import APIBlueprint

from sunslate.assessment_builder import regrading, service
from sunslate.assessment_builder.access import get_readable_assessment, lock_own_assessment
from sunslate.assessment_builder.schemas import (
    AssessmentDetail,
    AssessmentSave,
    PlanAssessmentList,
    QuestionScoring,
    RegradeOutcome,
)
from sunslate.plans.access import get_own_plan
from sunslate.schools.access import get_current_membership

blueprint = APIBlueprint("assessments", __name__)

SCORING_PATH = "/assessments/<uuid:assessment_id>/questions/<uuid:question_id>/scoring"


@blueprint.get("/plans/<uuid:plan_id>/assessments")
@blueprint.output(PlanAssessmentList)
def list_plan_assessments(plan_id: UUID) -> PlanAssessmentList:
    plan = get_own_plan(get_current_membership(), plan_id)
    return PlanAssessmentList(items=service.list_plan_assessments(plan))


@blueprint.get("/assessments/<uuid:assessment_id>")
@blueprint.output(AssessmentDetail)
def read_assessment(assessment_id: UUID) -> AssessmentDetail:
    source = get_readable_assessment(get_current_membership(), assessment_id)
    return service.build_assessment_detail(source)


@blueprint.put("/assessments/<uuid:assessment_id>")
@blueprint.input(AssessmentSave, arg_name="save")
@blueprint.output(AssessmentDetail)
def save_assessment(assessment_id: UUID, save: AssessmentSave) -> AssessmentDetail:
    """Replace the settings and questions. Saving its plan creates the assessment."""
    owner = get_current_membership()
    target = lock_own_assessment(owner, assessment_id)
    service.save_assessment(owner, target, save)
    return service.build_assessment_detail(target)


@blueprint.post(f"{SCORING_PATH}/preview")
@blueprint.input(QuestionScoring, arg_name="scoring")
@blueprint.output(RegradeOutcome)
def preview_correction(
    assessment_id: UUID, question_id: UUID, scoring: QuestionScoring
) -> RegradeOutcome:
    target = lock_own_assessment(get_current_membership(), assessment_id)
    return regrading.preview_correction(target.assessment, question_id, scoring)


@blueprint.put(SCORING_PATH)
@blueprint.input(QuestionScoring, arg_name="scoring")
@blueprint.output(RegradeOutcome)
def save_correction(
    assessment_id: UUID, question_id: UUID, scoring: QuestionScoring
) -> RegradeOutcome:
    """Regrade every attempt, and notify the students whose released score changes."""
    target = lock_own_assessment(get_current_membership(), assessment_id)
    return regrading.save_correction(target.assessment, question_id, scoring)
