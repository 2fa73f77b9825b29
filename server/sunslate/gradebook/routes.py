from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response
from flask_babel import force_locale

from sunslate.assignments.access import get_enrolled_student, get_taught_assignment
from sunslate.assignments.schemas import TimeWindow
from sunslate.classes.access import get_taught_class
from sunslate.gradebook import export, grading_queue, overrides
from sunslate.gradebook.grid import build_gradebook
from sunslate.gradebook.release import release_class_results
from sunslate.gradebook.schemas import (
    BulkRelease,
    BulkReleaseOutcome,
    Gradebook,
    GradingQueuePage,
    OverrideDetail,
    OverrideSave,
)
from sunslate.http import NO_CONTENT
from sunslate.schemas import PageQuery
from sunslate.schools.access import get_current_membership, require_role
from sunslate.schools.models import Role
from sunslate.submissions.access import get_assigned_assessment

blueprint = APIBlueprint("gradebook", __name__)

ASSIGNED_ASSESSMENT_PATH = "/assignments/<uuid:assignment_id>/assessments/<uuid:assessment_id>"


@blueprint.get("/classes/<uuid:class_id>/gradebook")
@blueprint.output(Gradebook)
def read_gradebook(class_id: UUID) -> Gradebook:
    return build_gradebook(get_taught_class(get_current_membership(), class_id))


@blueprint.get("/classes/<uuid:class_id>/gradebook/export")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_gradebook(class_id: UUID) -> Response:
    teacher = get_current_membership()
    gradebook = build_gradebook(get_taught_class(teacher, class_id))
    with force_locale(teacher.language):
        return export.export_gradebook(gradebook)


@blueprint.post("/classes/<uuid:class_id>/gradebook/release")
@blueprint.input(BulkRelease, arg_name="release")
@blueprint.output(BulkReleaseOutcome)
def release_results(class_id: UUID, release: BulkRelease) -> BulkReleaseOutcome:
    teacher = get_current_membership()
    school_class = get_taught_class(teacher, class_id)
    return release_class_results(teacher, school_class, release.assessment_ids)


@blueprint.get("/grading-queue")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(GradingQueuePage)
def list_grading_queue(query: PageQuery) -> GradingQueuePage:
    teacher = get_current_membership()
    require_role(teacher, Role.TEACHER)
    return grading_queue.list_grading_queue(teacher, query)


@blueprint.put(f"{ASSIGNED_ASSESSMENT_PATH}/overrides/<uuid:student_id>")
@blueprint.input(OverrideSave, arg_name="save")
@blueprint.output(OverrideDetail)
def save_override(
    assignment_id: UUID, assessment_id: UUID, student_id: UUID, save: OverrideSave
) -> OverrideDetail:
    assignment = get_taught_assignment(get_current_membership(), assignment_id)
    assessment = get_assigned_assessment(assignment, assessment_id)
    student = get_enrolled_student(assignment.school_class, student_id)
    override = overrides.save_override(assignment, assessment, student, save)
    return OverrideDetail.model_validate(override)


@blueprint.put(f"{ASSIGNED_ASSESSMENT_PATH}/window")
@blueprint.input(TimeWindow, arg_name="window")
@blueprint.output({}, status_code=204)
def save_window(assignment_id: UUID, assessment_id: UUID, window: TimeWindow) -> str:
    assignment = get_taught_assignment(get_current_membership(), assignment_id)
    overrides.save_window(assignment, get_assigned_assessment(assignment, assessment_id), window)
    return NO_CONTENT
