import type { Schemas } from '../../dev/serverApi/jsonClient';
import { expect, test as base } from '../support/fixtures';
import { logins } from '../support/logins';
import { readOnboardingPath } from './emails';
import { DESKTOP_VIEWPORT, Website } from './website';

export { expect };

type Appointment = Schemas['StaffAppointment'];
type StepType = Schemas['StepInput']['type'];

export const INVITEE_EMAIL = 'noor@cactuscab.example';

export const ZEPHYR_CLINIC = {
  name: 'Zephyr Clinic',
  address: '12 N Sample St',
  area: 'Tempe',
  lat: 33.42,
  lng: -111.94,
};

export interface WebsiteFixtures {
  /** The website without a session. A page error fails the test. */
  guestWebsite: Website;
  /** The website, signed in as the seeded staff member. */
  website: Website;
  /** Uploads steps as the seeded provider's phone does, at the current server time. */
  uploadSteps(appointmentId: string, ...types: StepType[]): Promise<void>;
  /** Uploads a position near Phoenix as the seeded provider's phone does. */
  uploadPoint(appointmentId: string, recordedAt: Date): Promise<void>;
  /** Runs a $100.00 trip with 25 minutes at pickup, and returns its invoice. */
  createInvoice(): Promise<NonNullable<Appointment['invoice']>>;
  /** Invites `INVITEE_EMAIL`, and returns the path of the e-mailed link. */
  createInvitation(): Promise<string>;
  getServerTime(offsetMinutes?: number): Promise<Date>;
}

export const test = base.extend<WebsiteFixtures>({
  viewport: DESKTOP_VIEWPORT,
  hasTouch: false,
  // Not the company's zone, so that a time shown in the browser's zone fails a test.
  timezoneId: 'Asia/Tokyo',

  async guestWebsite({ page }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new Website(page));
    expect(pageErrors).toEqual([]);
  },

  async website({ guestWebsite }, provide) {
    await guestWebsite.signIn(logins.staff);
    await provide(guestWebsite);
  },

  getServerTime: ({ devApi }, provide) =>
    provide(async (offsetMinutes = 0) => {
      const { offsetSeconds } = await devApi.getClock();
      return new Date(Date.now() + (offsetSeconds + offsetMinutes * 60) * 1000);
    }),

  async uploadSteps({ createProviderApi, getServerTime }, provide) {
    const providerApi = createProviderApi('provider');
    await provide(async (appointmentId, ...types) => {
      for (const type of types) {
        await providerApi.post(`/assignments/${appointmentId}/events`, {
          type,
          at: await getServerTime(),
        });
      }
    });
  },

  uploadPoint: ({ createProviderApi }, provide) =>
    provide(async (appointmentId, recordedAt) => {
      await createProviderApi('provider').post(
        `/assignments/${appointmentId}/points`,
        {
          points: [{ lat: 33.45, lng: -112.07, accuracyM: 8, recordedAt }],
        },
      );
    }),

  createInvoice: (
    { createAssignment, uploadSteps, devApi, staffApi },
    provide,
  ) =>
    provide(async () => {
      const { id } = await createAssignment();
      await uploadSteps(id, 'en_route', 'at_pickup');
      await devApi.advanceClock(25 * 60 + 1);
      await uploadSteps(id, 'on_board', 'at_destination');
      const { invoice } = await staffApi.getAppointment(id);
      if (!invoice) {
        throw new Error(
          `appointment ${id} has no invoice after at_destination`,
        );
      }
      return invoice;
    }),

  createInvitation: ({ staffApi, devApi }, provide) =>
    provide(async () => {
      await staffApi.post('/staff/invitations', { email: INVITEE_EMAIL });
      return readOnboardingPath(devApi, INVITEE_EMAIL);
    }),
});
