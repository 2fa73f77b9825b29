from tests.access.scenario import Target, define_access
from tests.support.accounts import create_student_with_code, get_code


@define_access("POST /auth/sign-in/access-code", Target.PUBLIC)
def build_sign_in_request(scenario):
    code = get_code(create_student_with_code(scenario.school_class))
    return {"path": "/auth/sign-in/access-code", "json": {"code": code}}
