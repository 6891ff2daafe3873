from sqlmodel import select

from tenderway.accounts.identity import SessionRevokedError
from tenderway.core.database import AppSession
from tenderway.core.principals import CurrentProvider
from tenderway.models import Device
from tenderway.providers.schemas import DeviceOutput, DeviceUpdate


def get_device(session: AppSession, provider: CurrentProvider) -> DeviceOutput:
    return DeviceOutput.model_validate(_lock_device(session, provider))


def update_device(
    session: AppSession, provider: CurrentProvider, body: DeviceUpdate
) -> DeviceOutput:
    device = _lock_device(session, provider)
    device.sqlmodel_update(body.model_dump(exclude_unset=True, exclude={"prefs"}))
    prefs = device.prefs | (body.prefs.model_dump(exclude_none=True) if body.prefs else {})
    # `updated_at` decides whose toggles are the provider's latest, so only a change moves it.
    if prefs != device.prefs:
        device.prefs = prefs
        device.updated_at = session.now
    return DeviceOutput.model_validate(device)


def _lock_device(session: AppSession, provider: CurrentProvider) -> Device:
    device = session.exec(
        select(Device).where(Device.login_session_id == provider.login_session_id).with_for_update()
    ).first()
    if device is None:
        raise SessionRevokedError
    return device
