from decimal import ROUND_HALF_UP, Decimal

ONE_DECIMAL = Decimal("0.1")


def calculate_percentage(part: Decimal | int, total: Decimal | int) -> float | None:
    """Return `part / total * 100` rounded half up to one decimal, or None if `total` is 0."""
    if total == 0:
        return None
    return float((Decimal(part) * 100 / total).quantize(ONE_DECIMAL, ROUND_HALF_UP))
