"""The HTTP API, for gunicorn's thread workers."""

import gc

from sqlalchemy.orm import configure_mappers

from sunslate.app import create_app

GC_ALLOCATION_THRESHOLD = 10_000

app = create_app()

# Otherwise the first request of each worker would do this, while the others wait.
configure_mappers()
# A full collection pauses every request, so exclude the imported modules and collect less often.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
