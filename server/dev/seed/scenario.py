"""Takes one appointment through its life by calling the services at backdated times."""

from datetime import datetime, timedelta
from itertools import pairwise
from typing import Literal, Self
from uuid import UUID, uuid4

from dev.seed.drafts import Draft, build_appointment
from dev.seed.people import People
from dev.stand_ins import GridRouteProvider, build_grid_path
from tenderway.appointments.schemas import AwardInput
from tenderway.appointments.service import create_appointment, plan_route
from tenderway.bids.schemas import BidInput, BidOutput
from tenderway.bids.service import place_bid, withdraw_bid
from tenderway.core.database import AppSession
from tenderway.core.geo import Coordinate
from tenderway.invoices.schemas import InvoiceDecision
from tenderway.invoices.service import decide_invoice
from tenderway.models import Appointment
from tenderway.models.enums import InvoiceStatus, ServiceType, TripEventType
from tenderway.notifications.emails import send_next_email
from tenderway.notifications.patient_notices import issue_vehicle_notice_if_due
from tenderway.trips.points import store_points
from tenderway.trips.schemas import PointInput, StepInput, StepType
from tenderway.trips.steps import record_step
from tenderway.workflows.award import award_bid
from tenderway.workflows.cancellation import cancel_appointment

POINTS_PER_SEGMENT = 4


class DiscardingMailSender:
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        pass


class Scenario:
    def __init__(
        self,
        session: AppSession,
        people: People,
        draft: Draft,
        created_at: datetime,
        deadline: datetime,
    ) -> None:
        self._session = session
        self._people = people
        self._bids: dict[str, BidOutput] = {}
        self._invoice_id: UUID | None = None
        session.now = created_at
        body = build_appointment(draft, deadline)
        appointment_id = uuid4()
        route = plan_route(GridRouteProvider(), body)
        create_appointment(session, people.staff, appointment_id, body, route)
        self._appointment = session.get_one(Appointment, appointment_id)
        self._pickup = Coordinate(body.pickup_lat, body.pickup_lng)

    def place_bid(self, provider_key: str, dollars: int, note: str = "") -> Self:
        self._session.now += timedelta(minutes=4)
        needs_vehicle = self._appointment.service_type != ServiceType.INTERPRETING
        body = BidInput(
            amount_cents=dollars * 100,
            vehicle_id=self._people.first_vehicle_ids[provider_key] if needs_vehicle else None,
            note=note,
        )
        provider = self._people.providers[provider_key]
        self._bids[provider_key] = place_bid(self._session, provider, self._appointment.id, body)
        return self

    def withdraw_bid(self, provider_key: str) -> Self:
        withdraw_bid(self._session, self._people.providers[provider_key], self._appointment.id)
        return self

    def award_bid(self, provider_key: str, dollars: int, *, is_opened: bool = True) -> Self:
        bid = self.place_bid(provider_key, dollars)._bids[provider_key]
        self._session.now += timedelta(minutes=12)
        body = AwardInput(bid_id=bid.id, amount_cents=bid.amount_cents)
        award_bid(self._session, self._people.staff, self._appointment.id, body)
        self._winner = self._people.providers[provider_key]
        self._appointment.award_opened_at = (
            self._session.now + timedelta(minutes=2) if is_opened else None
        )
        return self

    def notify_patient(self) -> Self:
        self._session.now = max(
            self._session.now, self._appointment.scheduled_pickup_at - timedelta(hours=24)
        )
        self._appointment.is_reminder_pending = False
        issue_vehicle_notice_if_due(self._session, self._appointment)
        while send_next_email(self._session, DiscardingMailSender()):
            pass
        return self

    def start_trip(self) -> Self:
        self.notify_patient()
        self._session.now = self._appointment.scheduled_pickup_at - timedelta(minutes=18)
        start = Coordinate(self._pickup.lat - 0.02, self._pickup.lng + 0.03)
        self._record_step(TripEventType.EN_ROUTE, start)
        self._drive(start, self._pickup, minutes=16)
        return self

    def arrive_at_pickup(self) -> Self:
        self.start_trip()._record_step(TripEventType.AT_PICKUP, self._pickup)
        return self

    def board_patient(self, waiting_min: int = 6) -> Self:
        self.arrive_at_pickup()._drive(self._pickup, self._pickup, waiting_min)
        self._record_step(TripEventType.ON_BOARD, self._pickup)
        return self

    def complete_trip(self, waiting_min: int = 6) -> Self:
        appointment = self.board_patient(waiting_min)._appointment
        destination = Coordinate(appointment.dest_lat, appointment.dest_lng)
        self._drive(self._pickup, destination, appointment.est_duration_min or 60)
        self._record_step(TripEventType.AT_DESTINATION, destination)
        return self

    def report_no_show(self) -> Self:
        self.arrive_at_pickup()._drive(self._pickup, self._pickup, minutes=21)
        self._record_step(TripEventType.NO_SHOW, self._pickup)
        return self

    def cancel_appointment(self, reason: str) -> None:
        self._session.now += timedelta(minutes=40)
        cancel_appointment(self._session, self._people.staff, self._appointment.id, reason)

    def decide_invoice(
        self,
        status: Literal[InvoiceStatus.ACCEPTED, InvoiceStatus.DISPUTED],
        reason: str | None = None,
    ) -> None:
        assert self._invoice_id, "the trip must be finished before its invoice is decided"
        self._session.now += timedelta(hours=3)
        decision = InvoiceDecision(status=status, reason=reason)
        decide_invoice(self._session, self._people.staff, self._invoice_id, decision)

    def _record_step(self, step_type: StepType, position: Coordinate) -> None:
        step = StepInput(type=step_type, at=self._session.now, lat=position.lat, lng=position.lng)
        self._invoice_id = record_step(
            self._session, self._winner, self._appointment.id, step
        ).invoice_id

    def _drive(self, origin: Coordinate, destination: Coordinate, minutes: int) -> None:
        positions = [
            Coordinate(
                start.lat + (end.lat - start.lat) * index / POINTS_PER_SEGMENT,
                start.lng + (end.lng - start.lng) * index / POINTS_PER_SEGMENT,
            )
            for start, end in pairwise(
                build_grid_path(origin, destination) if origin != destination else []
            )
            for index in range(POINTS_PER_SEGMENT)
        ] + [destination]
        interval = timedelta(minutes=minutes) / len(positions)
        points = [
            PointInput(
                lat=lat, lng=lng, accuracy_m=8, recorded_at=self._session.now + interval * index
            )
            for index, (lat, lng) in enumerate(positions, start=1)
        ]
        self._session.now += timedelta(minutes=minutes)
        # The points stand for a steady upload, so the batch is not preceded by a silence.
        self._appointment.last_point_received_at = self._session.now
        store_points(self._session, self._winner, self._appointment.id, points)
