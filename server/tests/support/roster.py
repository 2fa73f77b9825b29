"""Request bodies of the roster's routes, and a client for one school's roster."""

import json
from io import BytesIO

from tests.support.client import create_client

HEADER = "name,email,role,classCode,externalId"


def build_csv(*lines, header=HEADER):
    return "\n".join([header, *lines]).encode()


def build_import_upload(data, **options):
    return {"file": (BytesIO(data), "roster.csv"), "options": json.dumps(options)}


def build_class_save(**overrides):
    defaults = {"code": "9C", "grade": "9", "subject": "Art", "term": "Term 2", "timetable": []}
    return defaults | overrides


def build_class_copy(**overrides):
    return {"code": "8A", "grade": "8", "term": "Term 3", "archiveOriginal": True} | overrides


def build_member_save(member=None, **overrides):
    """Return the body that leaves `member` as it is or, without one, adds a teacher."""
    if member is None:
        defaults = {"displayName": "Nisha Verma", "email": "nisha@x.example", "role": "teacher"}
    else:
        defaults = {"displayName": member.display_name, "email": member.email, "role": member.role}
    return defaults | overrides


class RosterClient:
    def __init__(self, manager, school):
        self.client = create_client(manager)
        self.path = f"/schools/{school.id}"

    def send_request(self, method, path, **arguments):
        return self.client.open(self.path + path, method=method, **arguments)

    def list_members(self, role):
        members = self.send_request("GET", "/members").json["items"]
        return [member for member in members if member["role"] == role]

    def get_member(self, membership_id):
        return self.send_request("GET", f"/members/{membership_id}").json

    def add_member(self, **overrides):
        return self.send_request("POST", "/members", json=build_member_save(**overrides))

    def edit_member(self, member, **overrides):
        body = build_member_save(member, **overrides)
        return self.send_request("PUT", f"/members/{member.id}", json=body)

    def remove_member(self, member, **query):
        return self.send_request("DELETE", f"/members/{member.id}", query_string=query)

    def list_class_codes(self, **query):
        items = self.send_request("GET", "/classes", query_string=query).json["items"]
        return [item["code"] for item in items]

    def get_class(self, class_id):
        return self.send_request("GET", f"/classes/{class_id}").json

    def add_class(self, **overrides):
        return self.send_request("POST", "/classes", json=build_class_save(**overrides))

    def edit_class(self, school_class, **overrides):
        body = build_class_save(**overrides)
        return self.send_request("PUT", f"/classes/{school_class.id}", json=body)

    def copy_class(self, school_class, **overrides):
        body = build_class_copy(**overrides)
        return self.send_request("POST", f"/classes/{school_class.id}/copy", json=body)

    def preview_import(self, data, **options):
        upload = build_import_upload(data, **options)
        return self.send_request("POST", "/imports/preview", data=upload).json

    def commit_import(self, data, **options):
        return self.send_request("POST", "/imports", data=build_import_upload(data, **options)).json
