"""An HTTP client that checks every JSON response against the OpenAPI document."""

import re
from contextlib import contextmanager
from functools import cache

from flask import current_app
from flask.testing import FlaskClient
from jsonschema import Draft202012Validator
from sqlalchemy import event
from werkzeug.exceptions import HTTPException

from sunslate.extensions import db
from tests.support.factories import create_session_token


class ApiClient(FlaskClient):
    def open(self, *args, **kwargs):
        # A new context keeps the request from sharing the test's `g` and database session.
        with self.application.app_context():
            response = super().open(*args, **kwargs)
            validate_response(self.application, response)
        if current_app:
            db.session.expire_all()
        return response


@cache
def get_openapi_document(app):
    """APIFlask regenerates the document on every read of `spec`."""
    return app.spec


def validate_response(app, response):
    if not response.is_json or not response.data:
        return
    request = response.request
    try:
        rule, _ = app.url_map.bind("").match(request.path, request.method, return_rule=True)
    except HTTPException:
        return
    document = get_openapi_document(app)
    if not app.blueprints[rule.endpoint.partition(".")[0]].enable_openapi:
        return
    responses = document["paths"][format_openapi_path(rule)][request.method.lower()]["responses"]
    status_key = "default" if response.status_code >= 400 else str(response.status_code)
    schema = responses[status_key]["content"]["application/json"]["schema"]
    Draft202012Validator({**schema, "components": document["components"]}).validate(response.json)


def format_openapi_path(rule):
    return re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)


def create_client(membership=None, *, token=None):
    """Return a client that acts as `membership`, or sends `token`, or is anonymous."""
    client = current_app.test_client()
    if membership:
        token = token or create_session_token(membership.user)
        client.environ_base["HTTP_X_MEMBERSHIP_ID"] = str(membership.id)
    if token:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements run inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)
