import pytest


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/health"), ("HEAD", "/health"), ("GET", "/ready")]
)
def test_running_server_passes_its_checks(visitor, method, path):
    assert visitor.request(method, path).status_code == 204


def test_rules_give_the_phone_its_tracking_numbers(visitor):
    rules = visitor.get("/rules")

    names = ("pointIntervalS", "pointDistanceM", "pointMaxAccuracyM", "arrivalRadiusM")
    assert [rules[name] for name in names] == [10, 50, 100, 500]


def test_profile_carries_the_rules_for_offline_use(visitor, provider):
    assert provider.get("/me")["rules"] == visitor.get("/rules")
