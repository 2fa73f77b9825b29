"""Registers the entry points of the feature packages, which are found by module name."""

from importlib import import_module

from flask import Flask
from werkzeug.utils import find_modules


def register_features(app: Flask) -> None:
    """Register `blueprint` of each `*routes` module, and import each `*events` and `*tasks` module.

    Socket handlers and tasks register themselves through their decorators.
    """
    for module_name in find_modules("sunslate", recursive=True):
        if module_name.endswith("routes"):
            app.register_blueprint(import_module(module_name).blueprint)
        elif module_name.endswith(("events", "tasks")):
            import_module(module_name)
