from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sunslate.assessments.grading import (
    is_choice_correct,
    is_numeric_answer_correct,
    is_short_answer_correct,
)
from sunslate.assessments.numbers import MAX_NUMBER_LENGTH, parse_number

any_text = st.text(st.characters())
number_like_text = st.text("0123456789१२.,+-eE_ \N{MINUS SIGN}") | any_text
numbers = st.decimals(-(10**9), 10**9, places=6)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (".5", "0.5"),
        ("5.", "5"),
        ("+2", "2"),
        ("\N{MINUS SIGN}7", "-7"),
        (" - 7 ", "-7"),
        ("2,5", "2.5"),
        ("0,500", "0.5"),
        ("1234,567", "1234.567"),
        ("1,500", "1500"),
        ("1 500", "1500"),
        ("1,500.25", "1500.25"),
        ("1,234,567", "1234567"),
        ("12,34,567", "1234567"),
        ("1e3", "1000"),
        ("6.02E-23", "6.02e-23"),
        ("१२.५", "12.5"),
        ("٣٫٢", "3.2"),
        ("0", "0"),
    ],
)
def test_number_is_read_as_students_type_it(text, expected):
    assert parse_number(text) == Decimal(expected)


@pytest.mark.parametrize(
    "text",
    ["", ".", "-", "NaN", "Infinity", "1_000", "1 2", "1,2,3", "1.2.3", "2²", "12 m", "1e99999999"],
)
def test_other_text_is_not_a_number(text):
    assert parse_number(text) is None


@pytest.mark.parametrize(
    ("answer", "expected"), [("46", True), ("45.6", True), ("46.01", False), ("45.59", False)]
)
def test_tolerance_includes_its_bounds(answer, expected):
    assert is_numeric_answer_correct(answer, ["45.8"], Decimal("0.2")) is expected


def test_no_tolerance_means_exact():
    assert not is_numeric_answer_correct("2.5000000000000000000000000000000001", ["2.5"], None)


def test_difference_from_the_tolerance_is_not_rounded():
    assert not is_numeric_answer_correct(f"46.{'0' * 40}1", ["45.8"], Decimal("0.2"))


def test_trailing_zeros_do_not_matter():
    assert is_numeric_answer_correct("2.50", ["2.5"], None)


def test_tolerance_applies_to_every_accepted_value():
    assert is_numeric_answer_correct("-3.1", ["3", "-3"], Decimal("0.1"))


@pytest.mark.parametrize(
    ("answer", "accepted"),
    [
        ("  New   DELHI\n", "new delhi"),
        ("New\N{NO-BREAK SPACE}Delhi", "New Delhi"),
        ("cafe\N{COMBINING ACUTE ACCENT}", "CAFÉ"),
        ("STRASSE", "straße"),
        ("Newton\N{RIGHT SINGLE QUOTATION MARK}s law", "Newton's law"),
        ("“yes”", '"yes"'),
        ("H₂O", "h2o"),
        ("\u095bमीन", "ज\u093cमीन"),
        ("शिक्\N{ZERO WIDTH JOINER}षा", "शिक्षा"),
        ("0", "0"),
    ],
)
def test_short_answer_matches_an_equivalent_spelling(answer, accepted):
    assert is_short_answer_correct(answer, ["other", accepted])


@pytest.mark.parametrize(("answer", "accepted"), [("cafe", "café"), ("newdelhi", "new delhi")])
def test_short_answer_rejects_a_different_word(answer, accepted):
    assert not is_short_answer_correct(answer, [accepted])


def test_blank_short_answer_is_never_correct():
    assert not is_short_answer_correct(" ", [""])


@pytest.mark.parametrize(
    ("option_ids", "expected"),
    [(["c", "a"], True), (["a"], False), (["a", "b", "c"], False), ([], False)],
)
def test_choice_requires_the_exact_set(option_ids, expected):
    assert is_choice_correct(option_ids, ["a", "c"]) is expected


@given(number_like_text, st.lists(number_like_text, max_size=3), st.none() | numbers)
def test_numeric_comparison_accepts_any_text(answer, accepted_answers, tolerance):
    assert is_numeric_answer_correct(answer, accepted_answers, tolerance) in (True, False)


@given(any_text, st.lists(any_text, max_size=3))
def test_short_comparison_accepts_any_text(answer, accepted_answers):
    assert is_short_answer_correct(answer, accepted_answers) in (True, False)


@given(st.integers(1, 20_000), st.integers())
def test_parsed_number_is_too_small_for_arithmetic_to_run_long(digit_count, exponent):
    number = parse_number(f"{'9' * digit_count}e{exponent}")

    assert number is None or abs(number.adjusted()) < MAX_NUMBER_LENGTH + 1000


def test_overlong_short_answer_skips_normalisation():
    assert not is_short_answer_correct("a" + "\u0301\u0316" * 1_000_000, ["a"])


@given(numbers)
def test_number_equals_its_grouped_form(number):
    assert is_numeric_answer_correct(f"{number:,f}", [str(number)], None)
