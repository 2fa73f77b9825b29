def get_display_name(client):
    return client.post("/auth/renew").json["memberships"][0]["displayName"]


def test_profile_update_stores_the_language(teacher_client):
    teacher_client.patch("/profile", json={"language": "hi"})

    assert teacher_client.post("/auth/renew").json["user"]["language"] == "hi"


def test_new_name_applies_to_a_staff_membership(teacher_client):
    teacher_client.patch("/profile", json={"name": "Meera Nair"})

    assert get_display_name(teacher_client) == "Meera Nair"


def test_new_name_does_not_apply_to_a_student_membership(student_client):
    student_client.patch("/profile", json={"name": "Dev Kapoor"})

    assert get_display_name(student_client) == "Anaya Rao"
