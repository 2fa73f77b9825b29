from apiflask import APIBlueprint
from flask import Response, request

from sunslate.access_codes.printouts import list_granted_codes, parse_grant
from sunslate.access_codes.service import reveal_access_code
from sunslate.auth.access import allow_anonymous
from sunslate.errors import ApiError
from sunslate.pages import render_page, select_language

blueprint = APIBlueprint("access_code_pages", __name__, enable_openapi=False)

# Encoding a QR code takes milliseconds, and one import can issue 20,000.
BATCH_SIZE = 200


@blueprint.get("/access-codes/printouts/<token>")
@allow_anonymous
def show_printout(token: str) -> Response:
    """Render the batch that starts at the `offset` query parameter, with links to the others."""
    grant = parse_grant(token)
    access_codes = list_granted_codes(grant)
    offset = request.args.get("offset", default=0, type=int)
    return render_page(
        "printout",
        grant.printout.language,
        batch=[reveal_access_code(code) for code in access_codes[offset : offset + BATCH_SIZE]],
        batch_size=BATCH_SIZE,
        offset=offset,
        total_count=len(access_codes),
    )


@blueprint.errorhandler(ApiError)
def render_refusal(error: ApiError) -> Response:
    return render_page("printout_expired", select_language(), error.status_code)
