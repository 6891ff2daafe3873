"""SQLModel tables. Importing this package registers all of them in `SQLModel.metadata`."""

from tenderway.models.account import (
    Account,
    AuthAttempt,
    LoginSession,
    RefreshToken,
    TemporaryPassword,
)
from tenderway.models.appointment import Appointment, Offer
from tenderway.models.audit import AuditEntry
from tenderway.models.bid import Bid
from tenderway.models.broadcast import OutboxBroadcast
from tenderway.models.company import ClientCompany, SavedLocation
from tenderway.models.invoice import Invoice, InvoiceCounter
from tenderway.models.notification import Notification, OfferDigestState, OutboxEmail, PatientNotice
from tenderway.models.onboarding import CredentialDocument, Invitation
from tenderway.models.provider import DeletionRequest, Device, Provider
from tenderway.models.trip import TrackPoint, TripEvent
from tenderway.models.vehicle import Vehicle

__all__ = [
    "Account",
    "Appointment",
    "AuditEntry",
    "AuthAttempt",
    "Bid",
    "ClientCompany",
    "CredentialDocument",
    "DeletionRequest",
    "Device",
    "Invitation",
    "Invoice",
    "InvoiceCounter",
    "LoginSession",
    "Notification",
    "Offer",
    "OfferDigestState",
    "OutboxBroadcast",
    "OutboxEmail",
    "PatientNotice",
    "Provider",
    "RefreshToken",
    "SavedLocation",
    "TemporaryPassword",
    "TrackPoint",
    "TripEvent",
    "Vehicle",
]
