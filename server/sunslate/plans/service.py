from uuid import UUID

from sqlalchemy.exc import IntegrityError

from sunslate.classes.labels import get_school_labels, match_label
from sunslate.clock import get_current_time
from sunslate.errors import ConflictError
from sunslate.extensions import db
from sunslate.plans.access import lock_own_plan
from sunslate.plans.activities import replace_activities
from sunslate.plans.completeness import require_complete_plan
from sunslate.plans.models import LessonPlan, PlanStatus
from sunslate.plans.schemas import PlanDeletion, PlanPublication, PlanSave
from sunslate.schools.access import require_role
from sunslate.schools.models import Membership, Role
from sunslate.usage.models import UsageEventKind
from sunslate.usage.service import record_usage_event, set_event_labels
from sunslate.versions import require_current_version


def save_plan(owner: Membership, plan_id: UUID, save: PlanSave) -> LessonPlan:
    if save.version == 0 and db.session.get(LessonPlan, plan_id) is None:
        return create_plan(owner, plan_id, save)
    plan = lock_own_plan(owner, plan_id)
    require_editable_version(plan, save.version)
    apply_save(owner, plan, save)
    return plan


def create_plan(owner: Membership, plan_id: UUID, save: PlanSave) -> LessonPlan:
    require_role(owner, Role.TEACHER)
    plan = LessonPlan(id=plan_id, school_id=owner.school_id, owner_id=owner.id)
    plan.creation_event = record_usage_event(owner, UsageEventKind.PLAN_CREATED)
    db.session.add(plan)
    apply_save(owner, plan, save)
    return plan


def apply_save(owner: Membership, plan: LessonPlan, save: PlanSave) -> None:
    # An incomplete published plan violates CHECK constraints, so validate it before any flush.
    with db.session.no_autoflush:
        labels = get_school_labels(plan.school_id)
        plan.title = save.title
        plan.subject = match_label(save.subject, labels.subjects)
        plan.grade = match_label(save.grade, labels.grades)
        # The first autosave usually precedes the grade and subject, by which usage is filtered.
        if plan.creation_event:
            set_event_labels(plan.creation_event, plan.grade, plan.subject)
        plan.objectives = save.objectives
        plan.version = save.version + 1
        plan.last_save_id = save.save_id
        plan.updated_at = get_current_time()
        replace_activities(owner, plan, save.activities)
        if plan.status is PlanStatus.PUBLISHED:
            published = [activity for activity in plan.activities if activity.is_published]
            require_complete_plan(plan, published)
    db.session.flush()


def publish_plan(plan: LessonPlan, publication: PlanPublication) -> None:
    require_editable_version(plan, publication.version)
    require_complete_plan(plan, plan.activities)
    plan.status = PlanStatus.PUBLISHED
    plan.is_in_library = publication.is_in_library
    plan.updated_at = get_current_time()
    for activity in plan.activities:
        activity.published_at = activity.published_at or plan.updated_at


def set_library_listing(plan: LessonPlan, is_in_library: bool) -> None:
    if plan.status is not PlanStatus.PUBLISHED:
        raise ConflictError("plan_not_published", f"Plan {plan.id} has status {plan.status}")
    plan.is_in_library = is_in_library


def delete_plan(plan: LessonPlan) -> PlanDeletion:
    """Delete `plan`, or archive it if a foreign key, such as an assignment's, refers to it."""
    try:
        with db.session.begin_nested():
            db.session.delete(plan)
    except IntegrityError:
        plan.status = PlanStatus.ARCHIVED
        plan.is_in_library = False
        plan.updated_at = get_current_time()
        return PlanDeletion(is_archived=True)
    return PlanDeletion(is_archived=False)


def restore_plan(plan: LessonPlan) -> None:
    if plan.status is PlanStatus.ARCHIVED:
        plan.status = PlanStatus.PUBLISHED
        plan.updated_at = get_current_time()


def require_unarchived_plan(plan: LessonPlan) -> None:
    if plan.status is PlanStatus.ARCHIVED:
        raise ConflictError("plan_archived", f"Plan {plan.id} is archived")


def require_editable_version(plan: LessonPlan, version: int) -> None:
    require_unarchived_plan(plan)
    require_current_version(version, plan.version)
