import {
  STATUS_AFTER_STEP,
  STATUS_BEFORE_STEP,
} from '../../src/stores/localTrip';
import type {
  AppointmentStatus,
  PointInput,
  StepInput,
} from '../../src/types/api';
import { createRefusalHandler, type FakeServer } from './fakeServer';
import { APPOINTMENT_ID, buildAssignment } from './fixtures';

/** The server's side of one trip: repeats change nothing, and steps must be in order. */
export class FakeTrip {
  status: AppointmentStatus = 'awarded';
  readonly steps: StepInput[] = [];
  readonly points: PointInput[] = [];
  /** Steps and points in the order of their first arrival. */
  readonly entries: (StepInput | PointInput)[] = [];
  /** When each new point arrived. */
  readonly pointArrivalTimesMs: number[] = [];
  readonly batchLengths: number[] = [];
  readonly stepRoute: string;
  readonly pointRoute: string;
  private readonly pointKeys = new Set<string>();

  constructor(
    private readonly server: FakeServer,
    readonly id = APPOINTMENT_ID,
  ) {
    this.stepRoute = `POST /assignments/${id}/events`;
    this.pointRoute = `POST /assignments/${id}/points`;
    this.installHandlers();
  }

  /** Also undoes a test's replacement of these routes. */
  installHandlers(): void {
    const { server } = this;
    server.on(`GET /assignments/${this.id}`, () => this.getAssignment());
    server.on<StepInput>(this.stepRoute, ({ body }) => this.storeStep(body));
    server.on<{ points: PointInput[] }>(this.pointRoute, ({ body }) =>
      this.storePoints(body.points),
    );
  }

  getAssignment() {
    const events = this.steps.map(({ type, at }) => ({ type, at }));
    return buildAssignment({
      id: this.id,
      status: this.status,
      events,
      invoiceId: this.getInvoiceId(),
    });
  }

  getStepTypes(): StepInput['type'][] {
    return this.steps.map(step => step.type);
  }

  storeStep(step: StepInput) {
    if (!this.getStepTypes().includes(step.type)) {
      if (this.status === STATUS_BEFORE_STEP[step.type]) {
        this.status = STATUS_AFTER_STEP[step.type];
      } else if (this.status !== 'cancelled') {
        createRefusalHandler(409, 'step_out_of_order')();
      }
      this.steps.push(step);
      this.entries.push(step);
    }
    return { status: this.status, invoiceId: this.getInvoiceId() };
  }

  storePoints(points: PointInput[]) {
    this.batchLengths.push(points.length);
    for (const point of points) {
      if (!this.pointKeys.has(point.recordedAt)) {
        this.pointKeys.add(point.recordedAt);
        this.points.push(point);
        this.entries.push(point);
        this.pointArrivalTimesMs.push(Date.now());
      }
    }
    return { status: this.status };
  }

  private getInvoiceId(): string | null {
    return this.status === 'completed' || this.status === 'no_show'
      ? 'invoice-1'
      : null;
  }
}
