from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """Stable identifiers by which clients choose their text."""

    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    PROVIDER_NOT_ONBOARDED = auto()
    ACCOUNT_SUSPENDED = auto()
    PASSWORD_CHANGE_REQUIRED = auto()
    PASSWORD_TOO_SHORT = auto()
    PASSWORD_TOO_LONG = auto()
    PASSWORD_UNCHANGED = auto()
    EMAIL_IN_USE = auto()
    CANNOT_REMOVE_SELF = auto()

    ONBOARDING_INCOMPLETE = auto()
    DOCUMENT_REQUIRED = auto()
    DOCUMENT_TYPE_UNSUPPORTED = auto()
    DOCUMENT_LIMIT_REACHED = auto()
    TRIP_IN_PROGRESS = auto()
    ASSIGNMENTS_UNFINISHED = auto()

    VEHICLE_REQUIRED = auto()
    VEHICLE_NOT_ALLOWED = auto()
    VEHICLE_NOT_FOUND = auto()
    WHEELCHAIR_VEHICLE_REQUIRED = auto()
    STRETCHER_VEHICLE_REQUIRED = auto()
    VEHICLE_IN_USE = auto()
    VEHICLE_CHANGE_CLOSED = auto()

    BID_AMOUNT_OUT_OF_RANGE = auto()
    BIDDING_CLOSED = auto()
    BID_CHANGED = auto()
    BID_NOT_LIVE = auto()
    PROVIDER_NOT_ELIGIBLE = auto()
    APPOINTMENT_NOT_OPEN = auto()
    APPOINTMENT_NOT_CANCELLABLE = auto()
    APPOINTMENT_NOT_AWARDED = auto()

    STEP_OUT_OF_ORDER = auto()
    STEP_TIME_OUT_OF_RANGE = auto()
    TRIP_START_TOO_EARLY = auto()
    NO_SHOW_TOO_EARLY = auto()

    INVOICE_ALREADY_ACCEPTED = auto()
    EXPORT_TOO_LARGE = auto()
    GEOCODER_UNAVAILABLE = auto()


class DomainError(Exception):
    """A refusal that the API returns as `{code, message, fields}` with `status_code`."""

    status_code: int

    def __init__(self, code: ErrorCode, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthenticatedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404

    def __init__(self, resource: str, key: object, code: ErrorCode = ErrorCode.NOT_FOUND) -> None:
        super().__init__(code, f"{resource} {key} does not exist")


class ConflictError(DomainError):
    status_code = 409


class TooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    """An invalid value in one request field, named by its JSON name."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(
            ErrorCode.INVALID_REQUEST, f"{field_name} {message}", {field_name: message}
        )


class RateLimitedError(DomainError):
    status_code = 429

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, message)


class UnavailableError(DomainError):
    status_code = 503
