import pytest

from tests.safety.api.scenario import Scenario


@pytest.fixture
def scenario(factory, http_client, clock, collect_emails):
    return Scenario(factory, http_client, clock, collect_emails)
