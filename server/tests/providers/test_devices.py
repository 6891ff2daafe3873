from tests.support.factory import PASSWORD

DEFAULT_PREFS = {
    "offers": True,
    "bidLost": True,
    "reminders": True,
    "invoices": True,
    "language": "en",
}


def test_first_device_has_every_toggle_on(provider):
    assert provider.get("/devices/me")["prefs"] == DEFAULT_PREFS


def test_update_keeps_the_omitted_fields(provider):
    provider.patch("/devices/me", pushHandle="handle-1", platform="ios", prefs={"offers": False})

    device = provider.patch("/devices/me", prefs={"invoices": False})

    assert (device["pushHandle"], device["platform"]) == ("handle-1", "ios")
    assert device["prefs"] == DEFAULT_PREFS | {"offers": False, "invoices": False}


def test_each_sign_in_creates_its_own_device(visitor, provider):
    second_phone = visitor.sign_in(provider.email, PASSWORD)

    assert second_phone.get("/devices/me")["id"] != provider.get("/devices/me")["id"]


def test_new_device_inherits_the_latest_toggles_after_sign_out(visitor, provider):
    provider.patch("/devices/me", prefs={"reminders": False})
    visitor.post("/auth/logout", refreshToken=provider.refresh_token)

    device = visitor.sign_in(provider.email, PASSWORD).get("/devices/me")

    assert device["prefs"] == DEFAULT_PREFS | {"reminders": False}
