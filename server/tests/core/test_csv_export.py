import pytest

from sunslate.csv_export import build_csv_response, escape_formula


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1"])
def test_formula_text_gets_an_apostrophe(text):
    assert escape_formula(text) == f"'{text}"


def test_negative_number_stays_a_number():
    assert escape_formula(-1.5) == -1.5


def test_export_is_utf8_with_a_byte_order_mark(app):
    with app.test_request_context():
        response = build_csv_response("गणित.csv", [["नाम", None, 1]])

    assert b"".join(response.response).decode() == "\ufeffनाम,,1\r\n"
