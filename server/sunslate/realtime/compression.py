from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment


def disable_websocket_compression(application: WSGIApplication) -> WSGIApplication:
    """Ignore Android's offer of permessage-deflate, which compresses an event per recipient."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return handle_request
