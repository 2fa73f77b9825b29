from tests.access.scenario import Target, define_access
from tests.support.accounts import NEW_PASSWORD, create_email_token


@define_access("POST /auth/sign-up", Target.PUBLIC)
def build_sign_up_request(_scenario):
    return {"path": "/auth/sign-up", "json": {"email": "new@school.example"}}


@define_access("POST /auth/forgot", Target.PUBLIC)
def build_password_reset_request(scenario):
    return {"path": "/auth/forgot", "json": {"email": scenario.teacher.email}}


@define_access("POST /auth/email-tokens/inspect", Target.PUBLIC)
def build_inspection_request(scenario):
    token = create_email_token(scenario.teacher.email)
    return {"path": "/auth/email-tokens/inspect", "json": {"token": token}}


@define_access("POST /auth/email-tokens/redeem", Target.PUBLIC)
def build_redemption_request(scenario):
    token = create_email_token(scenario.teacher.email)
    return {"path": "/auth/email-tokens/redeem", "json": {"token": token, "password": NEW_PASSWORD}}


@define_access("GET /links/{token}", Target.PUBLIC)
def build_page_request(scenario):
    return {"path": f"/links/{create_email_token(scenario.teacher.email)}"}


@define_access("POST /links/{token}", Target.PUBLIC)
def build_form_request(scenario):
    return {**build_page_request(scenario), "data": {"password": NEW_PASSWORD}}
