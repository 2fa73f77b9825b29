from datetime import timedelta

import pytest

from sunslate.accounts import token_mail
from sunslate.accounts.invitations import invite_memberships, revoke_invitations
from sunslate.auth.models import Language
from sunslate.schools.models import MembershipStatus, Role
from sunslate.transactions import commit_transaction
from tests.support.accounts import (
    create_invited_membership,
    extract_token,
    redeem_token,
    send_invitation,
    sign_in,
)
from tests.support.client import record_statements
from tests.support.factories import PASSWORD, create_user


@pytest.fixture
def invitee(school):
    return create_invited_membership(school)


@pytest.fixture
def second_membership(school, teacher):
    """A membership that is offered to the existing user of `teacher`."""
    return create_invited_membership(school, role=Role.VIEWER, email=teacher.email)


def list_roles(response):
    return [membership["role"] for membership in response.json["memberships"]]


def test_new_user_joins_the_school_through_the_link(anonymous_client, invitee):
    response = redeem_token(anonymous_client, send_invitation(invitee))

    assert (response.json["user"]["name"], list_roles(response)) == ("Nisha Verma", ["teacher"])


def test_inspection_describes_the_invitation(anonymous_client, invitee):
    body = {"token": send_invitation(invitee)}

    assert anonymous_client.post("/auth/email-tokens/inspect", json=body).json == {
        "email": invitee.email,
        "hasAccount": False,
        "membershipId": str(invitee.id),
        "schoolName": "Riverside",
    }


def test_existing_user_accepts_by_signing_in(anonymous_client, second_membership):
    assert list_roles(sign_in(anonymous_client, second_membership.email)) == ["teacher", "viewer"]


def test_existing_user_accepts_the_link_with_their_password(anonymous_client, second_membership):
    response = redeem_token(anonymous_client, send_invitation(second_membership), password=PASSWORD)

    assert list_roles(response) == ["teacher", "viewer"]


def test_invitation_does_not_replace_an_existing_password(anonymous_client, second_membership):
    response = redeem_token(anonymous_client, send_invitation(second_membership))

    assert response.json["code"] == "incorrect_password"


def test_page_and_api_share_the_limit_on_incorrect_passwords(anonymous_client, second_membership):
    token = send_invitation(second_membership)
    for _ in range(10):
        redeem_token(anonymous_client, token)

    assert anonymous_client.post(f"/links/{token}", data={"password": PASSWORD}).status_code == 429


def test_rate_limit_page_keeps_the_language_of_the_form(anonymous_client, second_membership):
    token = send_invitation(second_membership)
    for _ in range(10):
        redeem_token(anonymous_client, token)

    response = anonymous_client.post(f"/links/{token}", data={"language": "hi"})

    assert "बहुत ज़्यादा कोशिशें" in response.text


@pytest.mark.usefixtures("second_membership", "invitee")
def test_signed_in_user_accepts_only_their_own_invitations(teacher_client):
    assert list_roles(teacher_client.post("/auth/accept-invitations")) == ["teacher", "viewer"]


def test_removed_membership_is_not_accepted(anonymous_client, second_membership):
    second_membership.status = MembershipStatus.REMOVED
    commit_transaction()

    assert list_roles(sign_in(anonymous_client, second_membership.email)) == ["teacher"]


def test_resending_revokes_the_previous_link(anonymous_client, invitee):
    previous_token = send_invitation(invitee)

    send_invitation(invitee)

    assert redeem_token(anonymous_client, previous_token).status_code == 404


def test_revoked_link_is_refused(anonymous_client, invitee):
    token = send_invitation(invitee)

    revoke_invitations([invitee])
    commit_transaction()

    assert redeem_token(anonymous_client, token).status_code == 404


def test_link_expires_after_14_days(anonymous_client, invitee, clock):
    token = send_invitation(invitee)

    clock.shift(timedelta(days=14, seconds=1))

    assert redeem_token(anonymous_client, token).status_code == 404


def test_invitee_joins_through_a_password_reset(anonymous_client, invitee, sent_mail):
    anonymous_client.post("/auth/forgot", json={"email": invitee.email})

    response = redeem_token(anonymous_client, extract_token(sent_mail[0]), name="Nisha Verma")

    assert list_roles(response) == ["teacher"]


def test_mail_is_in_the_language_of_an_existing_user(school, sent_mail):
    user = create_user(language=Language.HINDI)

    send_invitation(create_invited_membership(school, email=user.email))

    assert sent_mail[0].subject == "Sunslate पर Riverside से जुड़ें"


def test_each_invitee_of_several_batches_gets_their_own_link(school, sent_mail, monkeypatch):
    monkeypatch.setattr(token_mail, "BATCH_SIZE", 2)

    invite_memberships([create_invited_membership(school) for _ in range(5)])
    commit_transaction()

    assert len({extract_token(message) for message in sent_mail}) == 5


def test_inviting_runs_two_statements_for_any_number_of_memberships(school):
    memberships = [create_invited_membership(school) for _ in range(20)]

    with record_statements() as statements:
        invite_memberships(memberships)

    assert len(statements) == 2
