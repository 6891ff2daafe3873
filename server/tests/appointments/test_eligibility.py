import pytest

from tests.support.bodies import INTERPRETING, TRANSPORT_AND_INTERPRETING

QUALIFICATIONS = {
    "driver": (["transport"], []),
    "spanish_speaking_driver": (["transport"], ["es"]),
    "spanish_interpreter": (["interpreting"], ["es"]),
    "cantonese_interpreter": (["interpreting"], ["yue"]),
    "spanish_agency": (["transport", "interpreting"], ["es"]),
    "hmong_agency": (["transport", "interpreting"], ["hmn"]),
}


@pytest.fixture
def list_recipients(factory, staff):
    providers = {
        name: factory.create_provider(staff, *qualification)
        for name, qualification in QUALIFICATIONS.items()
    }
    return lambda: {name for name, client in providers.items() if client.list_items("/offers")}


def test_transport_is_offered_to_transport_providers(staff, list_recipients):
    staff.create_appointment()

    assert list_recipients() == {
        "driver",
        "spanish_speaking_driver",
        "spanish_agency",
        "hmong_agency",
    }


def test_interpreting_is_offered_to_interpreters_of_the_language(staff, list_recipients):
    staff.create_appointment(**INTERPRETING)

    assert list_recipients() == {"spanish_interpreter", "spanish_agency"}


def test_three_letter_language_code_is_matched(staff, list_recipients):
    staff.create_appointment(**INTERPRETING | {"languageCode": "yue"})

    assert list_recipients() == {"cantonese_interpreter"}


def test_both_needs_both_services_and_the_language(staff, list_recipients):
    staff.create_appointment(**TRANSPORT_AND_INTERPRETING)

    assert list_recipients() == {"spanish_agency"}


def test_suspended_provider_receives_no_offer(staff, provider):
    staff.suspend_provider(provider)

    assert staff.create_appointment()["offerCount"] == 0


def test_another_companys_provider_receives_no_offer(factory, provider):
    factory.create_staff().create_appointment()

    assert provider.list_items("/offers") == []


@pytest.mark.usefixtures("list_recipients")
@pytest.mark.parametrize(
    ("service_type", "provider_count"), [("transport", 4), ("interpreting", 2), ("both", 1)]
)
def test_eligible_providers_are_counted_before_sending(staff, service_type, provider_count):
    result = staff.get("/staff/eligibility", serviceType=service_type, languageCode="es")

    assert result == {"providerCount": provider_count}
