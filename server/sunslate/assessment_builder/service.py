from sqlalchemy import exists, select
from sqlalchemy.orm import selectinload

from sunslate.assessment_builder.access import AssessmentInPlan
from sunslate.assessment_builder.schemas import (
    AssessmentDetail,
    AssessmentSave,
    AssessmentSettings,
    PlanAssessment,
    QuestionContent,
    QuestionScoring,
)
from sunslate.assessments.completeness import require_complete_assessment
from sunslate.assessments.models import Assessment, Question, StoredOption
from sunslate.assignments.assessment_windows import (
    require_ordered_window,
    select_published_assessments,
)
from sunslate.clock import get_current_time
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.media.models import MediaKind
from sunslate.plans.access import get_attachable_media
from sunslate.plans.models import LessonPlan
from sunslate.plans.service import require_unarchived_plan
from sunslate.schools.models import Membership
from sunslate.submissions.answer_keys import find_last_reveal_times
from sunslate.submissions.models import Submission
from sunslate.submissions.rules import apply_rule_change
from sunslate.versions import require_current_version


def build_assessment_detail(source: AssessmentInPlan) -> AssessmentDetail:
    assessment = source.assessment
    return AssessmentDetail(
        **dict(AssessmentSettings.model_validate(assessment)),
        owner_id=source.plan.owner_id,
        version=assessment.version,
        last_save_id=assessment.last_save_id,
        is_published=source.activity.is_published,
        has_attempts=has_attempts(assessment),
        questions=assessment.questions,
    )


def list_plan_assessments(plan: LessonPlan) -> list[PlanAssessment]:
    """List the assessments that students get when `plan` is assigned."""
    assessments = db.session.scalars(
        select_published_assessments(plan).options(selectinload(Assessment.questions))
    ).all()
    reveal_times = find_last_reveal_times(assessments)
    return [
        PlanAssessment(
            **dict(AssessmentSettings.model_validate(assessment)),
            has_revealed_answers=reveal_times[assessment.id] is not None,
        )
        for assessment in assessments
    ]


def save_assessment(owner: Membership, target: AssessmentInPlan, save: AssessmentSave) -> None:
    assessment = target.assessment
    require_unarchived_plan(target.plan)
    require_current_version(save.version, assessment.version)
    replace_questions(owner, assessment, save.questions)
    if target.activity.is_published:
        require_complete_assessment(assessment)
    apply_settings(assessment, save)
    assessment.version += 1
    assessment.last_save_id = save.save_id
    target.activity.duration_sec = assessment.time_limit_sec
    target.plan.updated_at = get_current_time()


def apply_settings(assessment: Assessment, save: AssessmentSave) -> None:
    if save.opens_at and save.closes_at:
        require_ordered_window(save.opens_at, save.closes_at)
    assessment.opens_at = save.opens_at
    assessment.closes_at = save.closes_at
    assessment.time_limit_min = save.time_limit_min
    assessment.attempts_allowed = save.attempts_allowed
    assessment.show_answers = save.show_answers
    if db.session.is_modified(assessment, include_collections=False):
        apply_rule_change(Assessment.id == assessment.id)


def replace_questions(
    owner: Membership, assessment: Assessment, contents: list[QuestionContent]
) -> None:
    is_locked = has_attempts(assessment)
    previous_locked_fields = list_locked_fields(assessment)
    questions_by_id = {question.id: question for question in assessment.questions}
    questions = [questions_by_id.get(content.id) or Question(id=content.id) for content in contents]
    for order, (question, content) in enumerate(zip(questions, contents, strict=True)):
        question.order = order
        update_question(owner, question, content)
    assessment.questions = questions
    if is_locked and list_locked_fields(assessment) != previous_locked_fields:
        raise ConflictError(
            "assessment_locked", f"Assessment {assessment.id} has attempts; only wording can change"
        )


def list_locked_fields(assessment: Assessment) -> list[object]:
    """List what an autosave must not change once an attempt exists."""
    return [
        (
            question.id,
            question.type,
            [option["id"] for option in question.options],
            set(question.answer_key),
            question.tolerance,
            question.points,
        )
        for question in assessment.questions
    ]


def update_question(owner: Membership, question: Question, content: QuestionContent) -> None:
    if content.image_id != question.image_id:
        image_id = content.image_id
        question.image = (
            get_attachable_media(owner, image_id, MediaKind.IMAGE) if image_id else None
        )
    question.type = content.type
    question.prompt = content.prompt
    question.options = [StoredOption(id=option.id, text=option.text) for option in content.options]
    apply_scoring(question, content)


def apply_scoring(question: Question, scoring: QuestionScoring) -> None:
    question.answer_key = list(dict.fromkeys(filter(None, scoring.correct)))
    question.tolerance = scoring.tolerance
    question.points = scoring.points


def has_attempts(assessment: Assessment) -> bool:
    has_submission = exists().where(Submission.assessment_id == assessment.id)
    return db.session.scalars(select(has_submission)).one()
