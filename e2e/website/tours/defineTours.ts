import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import * as appointmentTours from './appointmentTours';
import * as listTours from './listTours';
import * as peopleTours from './peopleTours';
import type { Tour } from './tour';

const TOURS: Record<string, Tour> = {
  ...appointmentTours,
  ...listTours,
  ...peopleTours,
};

/** Declares one test per tour, which calls `inspectState` for each state and color scheme. */
export function defineTours(
  title: string,
  inspectState: (page: Page, stateName: string) => Promise<void>,
): void {
  for (const [tourName, tour] of Object.entries(TOURS)) {
    test(`${title}: ${tourName}`, async ({
      site,
      page,
      devApi,
      staffApi,
      createProviderApi,
      uploadSteps,
      createInvoice,
      createInvitation,
      getServerTime,
    }) => {
      test.setTimeout(240_000);
      await page.emulateMedia({ reducedMotion: 'reduce' });

      async function inspect(stateName: string, expectedText: string | RegExp) {
        await expect(page.getByRole('main')).toContainText(expectedText);
        if (!stateName.endsWith('loading')) {
          await expect(
            page.getByRole('status', { name: 'Loading' }),
          ).toHaveCount(0);
        }
        await page.evaluate(() => document.fonts.ready);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await inspectState(page, `${stateName}-${colorScheme}`);
        }
      }

      await tour({
        site,
        devApi,
        staffApi,
        uploadSteps,
        createInvoice,
        createInvitation,
        getServerTime,
        inspect,
        providerApi: createProviderApi('provider'),
        competitorApi: createProviderApi('competingProvider'),
      });
    });
  }
}
