import pytest


@pytest.mark.parametrize("value", ["गणित", "\ud800", 2**70], ids=["Hindi", "surrogate", "70 bits"])
def test_response_encodes_the_value(app, value):
    assert app.json.response({"value": value}).json == {"value": value}
