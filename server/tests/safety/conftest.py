from functools import partial

import pytest

from tests.safety.locks import run_race


@pytest.fixture
def race(runtime):
    """Runs requests that all contend for a row of `appointments`."""
    return partial(run_race, runtime.engine, "SELECT FROM appointments FOR UPDATE")
