"""Who may call each operation, and a request with which that caller succeeds.

An entry maps an `operationId` to a function from a `Scenario` to the arguments of
`Operation.send_request`. A request with an `id` names a record that the role's caller owns.
"""

from tests.safety.api.provider_requests import PROVIDER_REQUESTS
from tests.safety.api.staff_requests import STAFF_REQUESTS
from tests.support.bodies import PDF_CONTENT, build_provider_body


def build_cookie_request(scenario):
    token = scenario.create_colleague().refresh_token
    return {"headers": {"Cookie": f"tenderway_refresh={token}"}}


def build_refresh_request(scenario):
    return {"json": {"refreshToken": scenario.create_provider().refresh_token}}


VISITOR_REQUESTS = {
    "check_health": lambda s: {},
    "check_readiness": lambda s: {},
    "get_rules": lambda s: {},
    "sign_in_provider": lambda s: {"json": s.build_login_body(s.provider)},
    "refresh_provider_session": build_refresh_request,
    "sign_out_provider": build_refresh_request,
    "change_provider_password": lambda s: {"json": s.build_password_body(s.create_provider())},
    "reset_provider_password": lambda s: {"json": {"email": s.provider.email}},
    "sign_in_staff": lambda s: {"json": s.build_login_body(s.staff)},
    "refresh_staff_session": build_cookie_request,
    "sign_out_staff": build_cookie_request,
    "change_staff_password": lambda s: {"json": s.build_password_body(s.create_colleague())},
    "reset_staff_password": lambda s: {"json": {"email": s.staff.email}},
}
INVITEE_REQUESTS = {
    "get_onboarding": lambda s: {},
    "submit_onboarding": lambda s: {"json": build_provider_body()},
    "upload_document": lambda s: {"files": {"file": ("license.pdf", PDF_CONTENT)}},
    "remove_document": lambda s: {"id": s.invitee.upload_document()["id"]},
}
# The keys are the names of the `Scenario` attributes that hold each role's client.
REQUESTS_BY_ROLE = {
    "visitor": VISITOR_REQUESTS,
    "invitee": INVITEE_REQUESTS,
    "provider": PROVIDER_REQUESTS,
    "staff": STAFF_REQUESTS,
}
ROLES = {name: role for role, requests in REQUESTS_BY_ROLE.items() for name in requests}


def build_valid_request(scenario, operation):
    return REQUESTS_BY_ROLE[ROLES[operation.id]][operation.id](scenario)


def get_rightful_caller(scenario, operation):
    return getattr(scenario, ROLES[operation.id])
