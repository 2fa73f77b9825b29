from uuid import UUID

from sunslate.assessments.models import Assessment, Question


def copy_assessment(assessment: Assessment, activity_id: UUID) -> Assessment:
    """Return a copy for the activity `activity_id`, without the original's dated window."""
    return Assessment(
        id=activity_id,
        title=assessment.title,
        time_limit_min=assessment.time_limit_min,
        attempts_allowed=assessment.attempts_allowed,
        show_answers=assessment.show_answers,
        questions=[copy_question(question) for question in assessment.questions],
    )


def copy_question(question: Question) -> Question:
    return Question(
        order=question.order,
        type=question.type,
        prompt=question.prompt,
        image=question.image,
        options=question.options,
        answer_key=question.answer_key,
        tolerance=question.tolerance,
        points=question.points,
    )
