"""Turns text into pen strokes, so that the demo's pages replay as handwriting."""

import tomllib
from pathlib import Path

GLYPHS: dict[str, list[str]] = tomllib.loads(Path(__file__).with_suffix(".toml").read_text())
SLANT = 0.2
LETTER_SPACING = 1.2
SPACE_WIDTH = 1.8
SUPERSCRIPT_SCALE = 0.6
SUPERSCRIPT_RISE = 5
STEPS_PER_SEGMENT = 5

Curve = list[complex]


def parse_points(text: str) -> Curve:
    """Read "x,y x,y" as complex numbers, whose arithmetic is that of points."""
    return [complex(*map(float, pair.split(","))) for pair in text.split()]


def interpolate_curve(points: Curve) -> Curve:
    """Sample the Catmull-Rom spline through `points`. A repeated point makes a corner."""
    padded = [points[0], *points, points[-1]]
    samples = []
    for index in range(len(points) - 1):
        before, start, end, after = padded[index : index + 4]
        for step in range(STEPS_PER_SEGMENT if start != end else 0):
            t = step / STEPS_PER_SEGMENT
            quadratic = 2 * before - 5 * start + 4 * end - after
            cubic = 3 * (start - end) + after - before
            samples.append(start + ((end - before) * t + quadratic * t**2 + cubic * t**3) / 2)
    return [*samples, points[-1]]


def write_text(text: str, origin: complex, scale: float) -> list[Curve]:
    """Return the curves of `text` in page units. Its baseline starts at `origin`."""
    curves = []
    for character in text:
        if character == "²":
            curves += write_text(
                "2", origin + (1 - SUPERSCRIPT_RISE * 1j) * scale, scale * SUPERSCRIPT_SCALE
            )
            origin += (SPACE_WIDTH + 2 * LETTER_SPACING) * scale
            continue
        strokes = [parse_points(stroke) for stroke in GLYPHS[character]]
        for stroke in strokes:
            slanted = [complex(point.real + SLANT * point.imag, -point.imag) for point in stroke]
            curves.append(interpolate_curve([origin + point * scale for point in slanted]))
        width = max((point.real for stroke in strokes for point in stroke), default=SPACE_WIDTH)
        origin += (width + LETTER_SPACING) * scale
    return curves
