from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.seed.locations import CLINICS, PATIENTS
from tenderway.appointments.schemas import AppointmentCreate
from tenderway.models.enums import Mobility, ServiceType

TIME_ZONE = "America/Phoenix"
INSTRUCTIONS = {
    Mobility.WHEELCHAIR: "Use the ramp at the side gate. The patient has a folding wheelchair.",
    Mobility.STRETCHER: "Ground floor. A family member will open the door.",
}


@dataclass(frozen=True)
class Draft:
    patient_name: str
    clinic_name: str
    pickup_at: datetime
    service_type: ServiceType = ServiceType.TRANSPORT
    mobility: Mobility = Mobility.AMBULATORY
    language_code: str = "es"
    round_trip: bool = False
    has_patient_email: bool = True


def build_appointment(draft: Draft, bid_deadline: datetime) -> AppointmentCreate:
    patient = PATIENTS[draft.patient_name]
    patient_index = list(PATIENTS).index(draft.patient_name)
    clinic = CLINICS[draft.clinic_name]
    clinic = clinic._replace(address=f"{draft.clinic_name}, {clinic.address}")
    pickup = clinic if draft.service_type == ServiceType.INTERPRETING else patient.home
    has_interpreter = draft.service_type != ServiceType.TRANSPORT
    return AppointmentCreate(
        service_type=draft.service_type,
        mobility=draft.mobility,
        language_code=draft.language_code if has_interpreter else None,
        session_duration_min=60 if has_interpreter else None,
        time_zone=TIME_ZONE,
        scheduled_pickup_at=draft.pickup_at,
        bid_deadline=bid_deadline,
        round_trip=draft.round_trip,
        return_pickup_at=draft.pickup_at + timedelta(hours=2) if draft.round_trip else None,
        pickup_address=pickup.address,
        pickup_area=pickup.area,
        pickup_lat=pickup.lat,
        pickup_lng=pickup.lng,
        dest_address=clinic.address,
        dest_area=clinic.area,
        dest_lat=clinic.lat,
        dest_lng=clinic.lng,
        driver_instructions=INSTRUCTIONS.get(draft.mobility),
        claim_number=f"WC-{48210 + patient_index * 137}",
        patient_first_name=draft.patient_name,
        patient_last_initial=patient.last_initial,
        patient_email=f"{draft.patient_name.lower()}@patients.example.com"
        if draft.has_patient_email
        else None,
        patient_phone=f"(602) 555-01{40 + patient_index}",
        patient_language=patient.language,
    )
