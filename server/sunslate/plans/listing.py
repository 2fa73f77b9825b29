from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from sunslate.extensions import db
from sunslate.plans.access import is_plan_in_library, is_plan_owner, is_plan_shared_with
from sunslate.plans.models import Activity, LessonPlan, PlanShare, PlanStatus
from sunslate.plans.schemas import PlanPage, PlanQuery, PlanScope
from sunslate.plans.serialisation import summarise_plan
from sunslate.schools.models import Membership


def list_plans(teacher: Membership, query: PlanQuery) -> PlanPage:
    searchable_text = func.concat_ws(
        " ", LessonPlan.title, LessonPlan.subject, LessonPlan.grade, Membership.display_name
    )
    statement = (
        select(LessonPlan)
        .join(LessonPlan.owner)
        .where(is_plan_in_scope(teacher, query.scope))
        .where(*(searchable_text.icontains(word, autoescape=True) for word in query.search.split()))
        .options(
            contains_eager(LessonPlan.owner),
            joinedload(LessonPlan.school),
            joinedload(LessonPlan.shares.and_(PlanShare.to_id == teacher.id)),
            selectinload(LessonPlan.all_activities).load_only(
                Activity.order, Activity.phase, Activity.published_at, Activity.removed_at
            ),
        )
        .order_by(LessonPlan.updated_at.desc(), LessonPlan.id)
    )
    rows = db.session.scalars(query.limit_statement(statement)).unique().all()
    plans, next_offset = query.split_rows(rows)
    return PlanPage(
        items=[summarise_plan(teacher, plan) for plan in plans], next_offset=next_offset
    )


def is_plan_in_scope(teacher: Membership, scope: PlanScope) -> ColumnElement[bool]:
    is_archived = LessonPlan.status == PlanStatus.ARCHIVED
    match scope:
        case PlanScope.MINE:
            return and_(is_plan_owner(teacher), ~is_archived)
        case PlanScope.ARCHIVED:
            return and_(is_plan_owner(teacher), is_archived)
        case PlanScope.SHARED:
            return is_plan_shared_with(teacher)
        case PlanScope.LIBRARY:
            return is_plan_in_library(teacher)
