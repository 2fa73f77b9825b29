"""Registers the entry points of the feature packages, which are found by module name."""

from importlib import import_module

from flask import Flask
from werkzeug.utils import find_modules


def register_features(app: Flask) -> None:
    """Register each `*routes` blueprint, and import `*models`, `*events` and `*tasks`.

    Tables, socket handlers and tasks register themselves when they are imported.
    """
    for module_name in find_modules("sunslate", recursive=True):
        if module_name.endswith("routes"):
            app.register_blueprint(import_module(module_name).blueprint)
        elif module_name.endswith(("models", "events", "tasks")):
            import_module(module_name)
