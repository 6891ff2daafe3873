import type { DevApi } from '../../../dev/serverApi/devApi';
import type { ProviderApi } from '../../../dev/serverApi/providerApi';
import type { StaffApi } from '../../../dev/serverApi/staffApi';
import type { WebsiteFixtures } from '../fixtures';

export interface ScenarioContext extends Omit<
  WebsiteFixtures,
  'guestWebsite' | 'createInvoice' | 'uploadPoint'
> {
  devApi: DevApi;
  staffApi: StaffApi;
  providerApi: ProviderApi;
  competitorApi: ProviderApi;
  /** Waits until the page shows `expectedText`, then inspects it in light and dark. */
  inspectState(stateName: string, expectedText: string | RegExp): Promise<void>;
  /** Waits until the page shows its loading indicator, then inspects it in light and dark. */
  inspectLoadingState(stateName: string): Promise<void>;
}

/** Opens a sequence of pages and states. Shared by the axe checks and the screenshots. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
