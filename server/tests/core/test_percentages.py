from sunslate.percentages import calculate_percentage


def test_percentage_rounds_half_up_to_one_decimal():
    assert calculate_percentage(1, 16) == 6.3


def test_percentage_of_zero_total_is_none():
    assert calculate_percentage(0, 0) is None
