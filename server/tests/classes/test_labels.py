from tests.support.factories import create_class


def test_grades_are_listed_once_in_numeric_order(teacher_client, school):
    for grade in ["10", "9", "10"]:
        create_class(school, grade=grade)

    response = teacher_client.get(f"/schools/{school.id}/labels")

    assert response.json["grades"] == ["9", "10"]
