from uuid import uuid4

from sunslate.schools.models import MANAGER_ROLES
from tests.access.scenario import Target, define_access, select_school_actors
from tests.support.accounts import create_invited_membership
from tests.support.roster import (
    build_class_copy,
    build_class_save,
    build_csv,
    build_import_upload,
    build_member_save,
)


def define_manager_access(method, path):
    route = f"{method} /schools/{{school_id}}{path}"
    return define_access(route, Target.RECORD, select_school_actors(*MANAGER_ROLES))


def build_request(scenario, path, **arguments):
    return {"path": f"/schools/{scenario.school.id}{path}", **arguments}


@define_manager_access("GET", "/classes")
def build_class_list_request(scenario):
    return build_request(scenario, "/classes")


@define_manager_access("POST", "/classes")
def build_class_creation_request(scenario):
    return build_request(scenario, "/classes", json=build_class_save(code=uuid4().hex))


@define_manager_access("GET", "/classes/{class_id}")
def build_class_request(scenario):
    return build_request(scenario, f"/classes/{scenario.school_class.id}")


@define_manager_access("PUT", "/classes/{class_id}")
def build_class_update_request(scenario):
    return build_request(scenario, f"/classes/{scenario.school_class.id}", json=build_class_save())


@define_manager_access("POST", "/classes/{class_id}/archive")
def build_archive_request(scenario):
    return build_request(scenario, f"/classes/{scenario.school_class.id}/archive")


@define_manager_access("POST", "/classes/{class_id}/restore")
def build_restore_request(scenario):
    return build_request(scenario, f"/classes/{scenario.school_class.id}/restore")


@define_manager_access("POST", "/classes/{class_id}/copy")
def build_copy_request(scenario):
    body = build_class_copy(code=uuid4().hex)
    return build_request(scenario, f"/classes/{scenario.school_class.id}/copy", json=body)


@define_manager_access("GET", "/members")
def build_member_list_request(scenario):
    return build_request(scenario, "/members")


@define_manager_access("POST", "/members")
def build_member_creation_request(scenario):
    return build_request(scenario, "/members", json=build_member_save(role="student", email=None))


@define_manager_access("GET", "/members/{membership_id}")
@define_manager_access("DELETE", "/members/{membership_id}")
def build_member_request(scenario):
    return build_request(scenario, f"/members/{create_invited_membership(scenario.school).id}")


@define_manager_access("PUT", "/members/{membership_id}")
def build_member_update_request(scenario):
    student = scenario.student
    return build_request(scenario, f"/members/{student.id}", json=build_member_save(student))


@define_manager_access("POST", "/invitations")
def build_resend_request(scenario):
    body = {"membershipIds": [create_invited_membership(scenario.school).id]}
    return build_request(scenario, "/invitations", json=body)


@define_manager_access("GET", "/imports/template")
def build_template_request(scenario):
    return build_request(scenario, "/imports/template")


@define_manager_access("POST", "/imports/preview")
def build_preview_request(scenario):
    upload = build_import_upload(build_csv("Kabir Shah,,student"))
    return build_request(scenario, "/imports/preview", data=upload)


@define_manager_access("POST", "/imports")
def build_commit_request(scenario):
    upload = build_import_upload(build_csv("Kabir Shah,,student"))
    return build_request(scenario, "/imports", data=upload)
