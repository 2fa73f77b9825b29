from tests.access.scenario import Target, define_access
from tests.support.factories import PASSWORD


@define_access("POST /auth/sign-in", Target.PUBLIC)
def build_sign_in_request(scenario):
    return {
        "path": "/auth/sign-in",
        "json": {"email": scenario.teacher.email, "password": PASSWORD},
    }


@define_access("POST /auth/renew", Target.OWN_DATA)
def build_renew_request(_scenario):
    return {"path": "/auth/renew"}


@define_access("POST /auth/sign-out", Target.OWN_DATA)
def build_sign_out_request(_scenario):
    return {"path": "/auth/sign-out"}


@define_access("PATCH /profile", Target.OWN_DATA)
def build_profile_request(_scenario):
    return {"path": "/profile", "json": {"language": "hi"}}


@define_access("PUT /profile/password", Target.OWN_DATA)
def build_password_change_request(_scenario):
    return {
        "path": "/profile/password",
        "json": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
    }


@define_access("POST /auth/sign-out-others", Target.OWN_DATA)
def build_sign_out_others_request(_scenario):
    return {"path": "/auth/sign-out-others"}


@define_access("POST /auth/accept-invitations", Target.OWN_DATA)
def build_accept_invitations_request(_scenario):
    return {"path": "/auth/accept-invitations"}
