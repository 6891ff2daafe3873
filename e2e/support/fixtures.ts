import { test as base } from '@playwright/test';
import type { BrowserContext } from '@playwright/test';

import type { Account } from '../../dev/accounts';
import { createDevApi } from '../../dev/serverApi/devApi';
import type { DevApi, DraftOptions } from '../../dev/serverApi/devApi';
import type { Schemas } from '../../dev/serverApi/jsonClient';
import { createProviderApi } from '../../dev/serverApi/providerApi';
import type { ProviderApi } from '../../dev/serverApi/providerApi';
import { createStaffApi } from '../../dev/serverApi/staffApi';
import type { StaffApi } from '../../dev/serverApi/staffApi';
import { API_URL } from '../environment';
import { PHONE_VIEWPORT, Preview } from './preview';

export { expect } from '@playwright/test';

interface AssignmentOptions extends DraftOptions {
  account?: Account;
  amountCents?: number;
}

interface Fixtures {
  /** Option: false starts each test on an empty database. */
  isSeeded: boolean;
  /** Option: true adds a status bar and safe-area insets to each phone. */
  hasStatusBar: boolean;
  /** Resets the server before every test. */
  devApi: DevApi;
  staffApi: StaffApi;
  createStaffApi(account: Account): StaffApi;
  createProviderApi(account: Account): ProviderApi;
  /** Creates an appointment, bids and awards. By default it can be started at once. */
  createAssignment(
    options?: AssignmentOptions,
  ): Promise<Schemas['StaffAppointment']>;
  /** The phone on the test's `page`. */
  preview: Preview;
  /** Opens another phone, with its own storage. */
  createPreview(): Promise<Preview>;
}

export const test = base.extend<Fixtures>({
  isSeeded: [true, { option: true }],
  hasStatusBar: [false, { option: true }],

  devApi: [
    async ({ isSeeded }, provide) => {
      const devApi = createDevApi(API_URL);
      await devApi.reset(isSeeded);
      await provide(devApi);
    },
    { auto: true },
  ],

  staffApi: ({}, provide) => provide(createStaffApi(API_URL)),
  createStaffApi: ({}, provide) =>
    provide(account => createStaffApi(API_URL, account)),
  createProviderApi: ({}, provide) =>
    provide(account => createProviderApi(API_URL, account)),

  createAssignment: ({ staffApi }, provide) =>
    provide(async (options = {}) => {
      const { account = 'provider', amountCents = 10_000, ...draft } = options;
      const { id } = await staffApi.createAppointment({
        pickupInMinutes: 45,
        deadlineInMinutes: 10,
        ...draft,
      });
      const bid = await createProviderApi(API_URL, account).placeBid(
        id,
        amountCents,
      );
      return staffApi.awardBid(id, bid.id);
    }),

  preview: ({ page, hasStatusBar }, provide) =>
    provide(new Preview(page, hasStatusBar)),

  async createPreview({ browser, hasStatusBar }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext({ viewport: PHONE_VIEWPORT });
      contexts.push(context);
      const preview = new Preview(await context.newPage(), hasStatusBar);
      await preview.open();
      return preview;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
