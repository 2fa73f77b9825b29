"""Writes the OpenAPI document to the path in the first argument. Needs no settings."""

import json
import sys
from pathlib import Path

from sunslate.app import create_unconfigured_app
from sunslate.features import register_features

if __name__ == "__main__":
    app = create_unconfigured_app()
    register_features(app)
    Path(sys.argv[1]).write_text(json.dumps(app.spec, indent=2, sort_keys=True) + "\n")
