import type { DevApi } from '../../../dev/serverApi/devApi';
import type { ProviderApi } from '../../../dev/serverApi/providerApi';
import type { StaffApi } from '../../../dev/serverApi/staffApi';
import type { WebsiteFixtures } from '../fixtures';

export const TABLET_VIEWPORT = { width: 768, height: 1024 };

export interface TourContext extends Omit<WebsiteFixtures, 'guestSite'> {
  devApi: DevApi;
  staffApi: StaffApi;
  providerApi: ProviderApi;
  competitorApi: ProviderApi;
  /** Waits until the page shows `expectedText`, then inspects it in light and dark. */
  inspect(stateName: string, expectedText: string | RegExp): Promise<void>;
}

/** A walk through some pages and states, shared by the axe checks and the screenshots. */
export type Tour = (context: TourContext) => Promise<void>;
