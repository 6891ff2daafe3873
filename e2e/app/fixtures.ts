import type { Page, Schemas } from '../../dev/serverApi/jsonClient';
import { expect, test as base } from '../support/fixtures';
import { ProviderApp } from './providerApp';

export { expect };

export const ALL_STEP_TYPES = [
  'en_route',
  'at_pickup',
  'on_board',
  'at_destination',
];

/** An appointment that comes early in the Offers list and can start once awarded. */
export const IMMINENT_APPOINTMENT = {
  pickupInMinutes: 45,
  deadlineInMinutes: 10,
};

interface Fixtures {
  app: ProviderApp;
  /** An assignment whose trip the provider has just started, on the Live Trip screen. */
  runningTripId: string;
  /** Drives to both stops and records each remaining step. */
  finishTrip(waitingMinutes?: number): Promise<void>;
  /** Returns the types of the events that the server holds, oldest first. */
  getEventTypes(appointmentId: string): Promise<string[]>;
  getInvoices(appointmentId: string): Promise<Schemas['InvoiceSummary'][]>;
}

export const test = base.extend<Fixtures>({
  app: ({ page }, provide) => provide(new ProviderApp(page)),

  async runningTripId(
    { app, preview, createAssignment, getEventTypes },
    provide,
  ) {
    const { id } = await createAssignment();
    await preview.signIn();
    await app.startTrip(id);
    await expect.poll(() => getEventTypes(id)).toEqual(['en_route']);
    await provide(id);
  },

  finishTrip: ({ app, preview }, provide) =>
    provide(async (waitingMinutes = 0) => {
      await preview.driveTo('pickup');
      await app.recordStep('Arrived at pickup');
      await preview.advanceClock(waitingMinutes * 60);
      await app.recordStep('Patient on board');
      await preview.driveTo('destination');
      await app.recordStep('Arrived at destination');
    }),

  getInvoices: ({ createProviderApi }, provide) =>
    provide(async appointmentId => {
      const { items } =
        await createProviderApi('provider').get<
          Page<Schemas['InvoiceSummary']>
        >('/invoices');
      return items.filter(invoice => invoice.appointmentId === appointmentId);
    }),

  getEventTypes: ({ staffApi }, provide) =>
    provide(async appointmentId => {
      const { events } = await staffApi.getAppointment(appointmentId);
      return events.map(event => event.type);
    }),
});
