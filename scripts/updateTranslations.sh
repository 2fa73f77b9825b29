#!/usr/bin/env bash
# Adds the server's new messages to the Hindi catalogue, and compiles it.
set -euo pipefail
cd "$(dirname "$0")/../server"

template=$(mktemp)
.venv/bin/pybabel --quiet extract -F babel.cfg -k lazy_gettext --no-location --sort-output -o "$template" sunslate
.venv/bin/pybabel --quiet update -i "$template" -d sunslate/translations \
  --no-fuzzy-matching --ignore-obsolete --ignore-pot-creation-date --no-wrap
.venv/bin/pybabel compile -d sunslate/translations --statistics
