"""Adds assessments to the demo lessons."""

import tomllib
from decimal import Decimal
from pathlib import Path
from random import Random
from typing import Any
from uuid import uuid4

from sqlalchemy import select

from dev.server.demo.attempts import AttemptFactory
from dev.server.demo.schools import DemoClass
from sunslate.assessments.models import (
    CHOICE_TYPES,
    Assessment,
    Question,
    QuestionType,
    StoredOption,
)
from sunslate.assignments.models import Assignment
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.plans.models import Activity, ActivityPhase, ActivityType, LessonPlan

ASSESSMENTS = tomllib.loads(Path(__file__).with_suffix(".toml").read_text("utf-8"))


def create_assessments(random: Random, demo_classes: list[DemoClass]) -> None:
    demo_classes_by_id = {demo_class.school_class.id: demo_class for demo_class in demo_classes}
    assignments = db.session.scalars(
        select(Assignment)
        .join(Assignment.plan)
        .where(LessonPlan.title.in_(ASSESSMENTS))
        .order_by(Assignment.created_at)
    ).all()
    plans = dict.fromkeys(assignment.plan for assignment in assignments)
    assessments = {plan: add_assessment(random, plan) for plan in plans}
    for assignment in assignments:
        definitions = ASSESSMENTS[assignment.title]["questions"]
        factory = AttemptFactory(random, assignment, assessments[assignment.plan], definitions)
        factory.create_attempts(demo_classes_by_id[assignment.class_id])


def add_assessment(random: Random, plan: LessonPlan) -> Assessment:
    settings = dict(ASSESSMENTS[plan.title])
    questions = [
        build_question(random, order, definition)
        for order, definition in enumerate(settings.pop("questions"))
    ]
    assessment = Assessment(id=uuid4(), show_answers=True, questions=questions, **settings)
    plan.all_activities.append(
        Activity(
            id=assessment.id,
            order=len(plan.activities),
            phase=ActivityPhase.HOME,
            type=ActivityType.ASSESSMENT,
            title=assessment.title,
            duration_sec=assessment.time_limit_sec,
            assessment=assessment,
            published_at=get_current_time(),
        )
    )
    db.session.flush()
    return assessment


def build_question(random: Random, order: int, definition: dict[str, Any]) -> Question:
    """Use each option's text as its id, so that `definition` can name it."""
    question_type = QuestionType(definition["type"])
    texts = definition["correct"] + definition["wrong"] if question_type in CHOICE_TYPES else []
    random.shuffle(texts)
    return Question(
        order=order,
        type=question_type,
        prompt=definition["prompt"],
        options=[StoredOption(id=text, text=text) for text in texts],
        answer_key=[] if question_type is QuestionType.LONG else definition["correct"],
        tolerance=Decimal(definition["tolerance"]) if "tolerance" in definition else None,
        points=Decimal(definition["points"]),
    )
