from importlib import import_module
from pathlib import Path

import pytest

from tests.access.scenario import Scenario
from tests.support.factories import create_class

for case_file in sorted((Path(__file__).parent / "cases").glob("*.py")):
    import_module(f"tests.access.cases.{case_file.stem}")


@pytest.fixture
def scenario(school, teacher, student):
    return Scenario(school, create_class(school, [teacher], [student]), teacher, student)
