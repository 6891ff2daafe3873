import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import * as accountScenarios from './accountScenarios';
import * as appointmentScenarios from './appointmentScenarios';
import * as listScenarios from './listScenarios';
import * as providerScenarios from './providerScenarios';
import * as requestStateScenarios from './requestStateScenarios';
import type { Scenario } from './scenario';

const SCENARIOS: Record<string, Scenario> = {
  ...appointmentScenarios,
  ...listScenarios,
  ...providerScenarios,
  ...accountScenarios,
  ...requestStateScenarios,
};

/** Declares one test per scenario, which calls `onState` for each state and color scheme. */
export function defineScenarioTests(
  title: string,
  onState: (page: Page, stateName: string) => Promise<void>,
): void {
  for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
    test(`${title}: ${scenarioName}`, async ({
      website,
      page,
      devApi,
      staffApi,
      createProviderApi,
      uploadSteps,

      createInvitation,
      getServerTime,
    }) => {
      test.setTimeout(240_000);
      await page.emulateMedia({ reducedMotion: 'reduce' });

      const loadingIndicator = page.getByRole('status', { name: 'Loading' });

      async function inspectColorSchemes(stateName: string) {
        await page.evaluate(() => document.fonts.ready);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await onState(page, `${stateName}-${colorScheme}`);
        }
      }

      async function inspectState(
        stateName: string,
        expectedText: string | RegExp,
      ) {
        await expect(page.getByRole('main')).toContainText(expectedText);
        await expect(loadingIndicator).toHaveCount(0);
        await inspectColorSchemes(stateName);
      }

      async function inspectLoadingState(stateName: string) {
        // The session's indicator precedes the page's own, which stands in a card.
        const scope = page.locator(
          stateName === 'session-loading' ? 'main' : '.card',
        );
        await expect(scope.locator(loadingIndicator)).toBeVisible();
        await inspectColorSchemes(stateName);
      }

      await scenario({
        website,
        devApi,
        staffApi,
        uploadSteps,

        createInvitation,
        getServerTime,
        inspectState,
        inspectLoadingState,
        providerApi: createProviderApi('provider'),
        competitorApi: createProviderApi('competingProvider'),
      });
    });
  }
}
