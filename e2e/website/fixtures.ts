import type { Schemas } from '../../dev/serverApi/jsonClient';
import { expect, test as base } from '../support/fixtures';
import { logins } from '../support/logins';
import { readOnboardingPath } from './emails';
import { DESKTOP_VIEWPORT, Website } from './website';

export { expect };

type Appointment = Schemas['StaffAppointment'];
type StepType = Schemas['StepInput']['type'];

export const INVITEE_EMAIL = 'noor@cactuscab.example';

export interface WebsiteFixtures {
  /** The website without a session. A page error fails the test. */
  guestSite: Website;
  /** The website, signed in as the seeded staff member. */
  site: Website;
  /** Uploads steps as the seeded provider's phone does, at the current server time. */
  uploadSteps(appointmentId: string, ...types: StepType[]): Promise<void>;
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

  async guestSite({ page }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new Website(page));
    expect(pageErrors).toEqual([]);
  },

  async site({ guestSite }, provide) {
    await guestSite.signIn(logins.staff);
    await provide(guestSite);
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
