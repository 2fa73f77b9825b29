"""The application factory that every process uses."""

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from sunslate.auth.access import configure_authentication
from sunslate.config import Settings
from sunslate.errors import register_error_handlers
from sunslate.extensions import AsyncMode, init_extensions
from sunslate.features import register_features
from sunslate.http import OrjsonResponseProvider, add_privacy_headers
from sunslate.jobs import configure_jobs
from sunslate.logs import configure_logging
from sunslate.openapi import configure_openapi
from sunslate.realtime.handlers import attach_socket_events
from sunslate.schools.access import find_session
from sunslate.transactions import finish_request_transaction


def create_unconfigured_app() -> APIFlask:
    app = APIFlask("sunslate", title="Sunslate API", version="1", docs_path=None, spec_path=None)
    configure_openapi(app)
    return app


def create_app(settings: Settings | None = None, async_mode: AsyncMode = "threading") -> APIFlask:
    settings = settings or Settings()
    app = create_unconfigured_app()
    app.config.update(settings.build_flask_config())
    app.json = OrjsonResponseProvider(app)
    configure_logging(app, settings.log_level)
    init_extensions(app, settings, async_mode)
    configure_jobs(app, settings)
    configure_authentication(app, find_session)
    register_error_handlers(app)
    register_features(app)
    attach_socket_events(app)
    app.after_request(add_privacy_headers)
    app.after_request(finish_request_transaction)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
