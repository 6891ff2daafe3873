import pytest


@pytest.fixture
def collect_digests(clock, provider, collect_emails):
    """Advances the clock by `duration`, and returns the subjects of the new e-mails."""

    def collect(**duration):
        clock.advance(**duration)
        return [email.subject for email in collect_emails(provider.email)]

    return collect


def test_unopened_offers_go_out_as_one_email(staff, collect_digests):
    staff.create_appointment()
    staff.create_appointment()

    assert collect_digests(minutes=2) == ["New offers in Tenderway: 2"]


@pytest.mark.usefixtures("appointment")
def test_provider_has_2_minutes_to_open_an_offer(collect_digests):
    assert collect_digests(seconds=119) == []


def test_opened_offer_is_not_emailed(provider, appointment, collect_digests):
    provider.get_offer(appointment)

    assert collect_digests(minutes=2) == []


def test_closed_offer_is_not_emailed(staff, appointment, collect_digests):
    staff.cancel_appointment(appointment)

    assert collect_digests(minutes=2) == []


@pytest.mark.usefixtures("appointment")
def test_offer_is_emailed_once(collect_digests):
    collect_digests(minutes=2)

    assert collect_digests(minutes=20) == []


@pytest.mark.usefixtures("appointment")
def test_digests_are_at_least_15_minutes_apart(staff, collect_digests):
    collect_digests(minutes=2)

    staff.create_appointment()

    assert collect_digests(minutes=15, seconds=-1) == []
    assert collect_digests(seconds=1) == ["New offers in Tenderway: 1"]


@pytest.mark.usefixtures("appointment")
def test_offers_toggle_applies_to_the_digest(provider, collect_digests):
    provider.patch("/devices/me", prefs={"offers": False})

    assert collect_digests(minutes=2) == []


@pytest.mark.usefixtures("appointment")
def test_suspended_provider_gets_no_digest(staff, provider, collect_digests):
    staff.suspend_provider(provider)

    assert collect_digests(minutes=2) == []
