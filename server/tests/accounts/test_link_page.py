import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    create_email_token,
    create_invited_membership,
    redeem_token,
    send_invitation,
    sign_in,
)
from tests.support.factories import create_school


@pytest.fixture
def token(teacher):
    return create_email_token(teacher.email)


def test_page_links_to_the_app(anonymous_client, token):
    assert f'href="sunslate://links/{token}"' in anonymous_client.get(f"/links/{token}").text


def test_opening_the_page_keeps_the_token_valid(anonymous_client, token):
    anonymous_client.get(f"/links/{token}")

    assert redeem_token(anonymous_client, token).status_code == 200


def test_form_sets_the_password(anonymous_client, token, teacher):
    anonymous_client.post(f"/links/{token}", data={"password": NEW_PASSWORD})

    assert sign_in(anonymous_client, teacher.email, NEW_PASSWORD).status_code == 200


def test_form_is_shown_again_after_a_short_password(anonymous_client, token):
    response = anonymous_client.post(f"/links/{token}", data={"password": "short"})

    assert "Check what you entered" in response.text


def test_page_explains_an_unknown_token(anonymous_client):
    assert "This link no longer works" in anonymous_client.get("/links/unknown").text


@pytest.mark.parametrize(
    ("language", "expected"), [("hi", "Sunslate खोलें"), ("xx", "Open Sunslate")]
)
def test_query_parameter_selects_a_supported_language(anonymous_client, token, language, expected):
    assert expected in anonymous_client.get(f"/links/{token}?language={language}").text


def test_school_name_is_escaped(anonymous_client):
    token = send_invitation(create_invited_membership(create_school(name="<b>Hill</b> 100%")))

    page = anonymous_client.get(f"/links/{token}").text

    assert "<h1>Join &lt;b&gt;Hill&lt;/b&gt; 100% on Sunslate</h1>" in page
