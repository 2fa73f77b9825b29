from apiflask import APIBlueprint
from flask import Response

from sunslate.access_codes.printouts import list_granted_codes, parse_grant
from sunslate.access_codes.service import reveal_access_code
from sunslate.auth.access import allow_anonymous
from sunslate.errors import ApiError
from sunslate.pages import render_page, select_language

blueprint = APIBlueprint("access_code_pages", __name__, enable_openapi=False)


@blueprint.get("/access-codes/printouts/<token>")
@allow_anonymous
def show_printout(token: str) -> Response:
    grant = parse_grant(token)
    access_codes = [reveal_access_code(access_code) for access_code in list_granted_codes(grant)]
    return render_page("printout", grant.printout.language, access_codes=access_codes)


@blueprint.errorhandler(ApiError)
def render_refusal(error: ApiError) -> Response:
    return render_page("printout_expired", select_language(), error.status_code)
