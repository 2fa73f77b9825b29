"""The HTTP API, for gunicorn's thread workers."""

import gc

from sqlalchemy.orm import configure_mappers

from sunslate.app import create_app

app = create_app()

# Otherwise the first request of each worker would do this, while the others wait.
configure_mappers()
# A full collection pauses every request of the worker, so exclude the imported modules.
gc.freeze()
