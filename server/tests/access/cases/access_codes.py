from sunslate.schools.models import MANAGER_ROLES
from tests.access.scenario import CLASS_TEACHER, Target, define_access, select_school_actors
from tests.support.accounts import create_student_with_code, get_code
from tests.support.client import create_client

CLASS_STAFF = CLASS_TEACHER | select_school_actors(*MANAGER_ROLES)


@define_access("POST /auth/sign-in/access-code", Target.PUBLIC)
def build_sign_in_request(scenario):
    code = get_code(create_student_with_code(scenario.school_class))
    return {"path": "/auth/sign-in/access-code", "json": {"code": code}}


@define_access("GET /students/{student_id}/access-code", Target.RECORD, CLASS_STAFF)
@define_access("POST /students/{student_id}/access-code", Target.RECORD, CLASS_STAFF)
def build_access_code_request(scenario):
    return {"path": f"/students/{create_student_with_code(scenario.school_class).id}/access-code"}


@define_access("GET /classes/{class_id}/access-code-holders", Target.RECORD, CLASS_STAFF)
def build_holders_request(scenario):
    return {"path": f"/classes/{scenario.school_class.id}/access-code-holders"}


@define_access("POST /access-codes/printouts", Target.RECORD, CLASS_STAFF)
def build_printout_link_request(scenario):
    create_student_with_code(scenario.school_class)
    body = {"scope": "class", "targetId": str(scenario.school_class.id)}
    return {"path": "/access-codes/printouts", "json": body}


@define_access("GET /access-codes/printouts/{token}", Target.PUBLIC)
def build_printout_request(scenario):
    response = create_client(scenario.teacher).post(**build_printout_link_request(scenario))
    return {"path": response.json["url"]}
