from enum import StrEnum, auto


class AccountRole(StrEnum):
    PROVIDER = auto()
    STAFF = auto()


class AuthAttemptKind(StrEnum):
    PASSWORD_CHECK = auto()
    PASSWORD_RESET = auto()


class ProviderService(StrEnum):
    TRANSPORT = auto()
    INTERPRETING = auto()


class ProviderStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class DeletionStatus(StrEnum):
    PENDING = auto()
    DONE = auto()


class ServiceType(StrEnum):
    TRANSPORT = auto()
    INTERPRETING = auto()
    BOTH = auto()


class Mobility(StrEnum):
    AMBULATORY = auto()
    WHEELCHAIR = auto()
    STRETCHER = auto()


class AppointmentStatus(StrEnum):
    OFFERED = auto()
    AWARDED = auto()
    EN_ROUTE = auto()
    AT_PICKUP = auto()
    ON_BOARD = auto()
    COMPLETED = auto()
    NO_SHOW = auto()
    CANCELLED = auto()
    EXPIRED = auto()


RUNNING_STATUSES = (
    AppointmentStatus.EN_ROUTE,
    AppointmentStatus.AT_PICKUP,
    AppointmentStatus.ON_BOARD,
)
UNFINISHED_ASSIGNMENT_STATUSES = (AppointmentStatus.AWARDED, *RUNNING_STATUSES)


class BidStatus(StrEnum):
    PLACED = auto()
    WITHDRAWN = auto()
    WON = auto()
    LOST = auto()


class TripEventType(StrEnum):
    EN_ROUTE = auto()
    AT_PICKUP = auto()
    ON_BOARD = auto()
    AT_DESTINATION = auto()
    NO_SHOW = auto()
    TRACKING_GAP = auto()


class InvoiceStatus(StrEnum):
    SUBMITTED = auto()
    ACCEPTED = auto()
    DISPUTED = auto()


class NotificationType(StrEnum):
    OFFER = auto()
    BID_WON = auto()
    BID_LOST = auto()
    OFFER_CANCELLED = auto()
    OFFER_EXPIRED = auto()
    REMINDER = auto()
    CANCELLED = auto()
    INVOICE_ACCEPTED = auto()
    INVOICE_DISPUTED = auto()


class PatientNoticeKind(StrEnum):
    VEHICLE = auto()
    CANCELLED = auto()
    REARRANGED = auto()


class PatientNoticeStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    NEEDS_CALL = auto()
    CALLED = auto()
    SUPERSEDED = auto()


class AuditAction(StrEnum):
    APPOINTMENT_CREATED = auto()
    APPOINTMENT_EDITED = auto()
    APPOINTMENT_AWARDED = auto()
    APPOINTMENT_CANCELLED = auto()
    APPOINTMENT_RESCHEDULED = auto()
    PROVIDER_REPLACED = auto()
    VEHICLE_CHANGED = auto()
    STEP_RECORDED = auto()
    LATE_STEPS_REVIEWED = auto()
    PATIENT_CALLED = auto()
    INVOICE_ACCEPTED = auto()
    INVOICE_DISPUTED = auto()
    PROVIDER_INVITED = auto()
    INVITATION_REVOKED = auto()
    PROVIDER_APPROVED = auto()
    PROVIDER_EDITED = auto()
    PROVIDER_SUSPENDED = auto()
    PROVIDER_REINSTATED = auto()
    PROVIDER_ERASED = auto()
    STAFF_INVITED = auto()
    STAFF_REMOVED = auto()


class AuditSubjectType(StrEnum):
    APPOINTMENT = auto()
    INVOICE = auto()
    PROVIDER = auto()
    ACCOUNT = auto()
