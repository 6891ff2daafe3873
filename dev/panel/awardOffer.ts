import { logins } from '../accounts';
import type { Credentials } from '../accounts';
import { API_URL } from '../environment';
import { createProviderApi } from '../serverApi/providerApi';
import { staffApi } from './serverApis';

const DEFAULT_BID_CENTS = 10_000;

export function getCompetitor(providerEmail: string | undefined): Credentials {
  return providerEmail === logins.competingProvider.email
    ? logins.provider
    : logins.competingProvider;
}

/** Awards the live bid of the provider with `email`, placing one first if it has none. */
export async function awardOffer(appointmentId: string, email: string) {
  const { bids } = await staffApi.getAppointment(appointmentId);
  const liveBid = bids.find(
    ({ provider, status }) => provider.email === email && status === 'placed',
  );
  const bid = liveBid ?? (await placeDefaultBid(appointmentId, email));
  await staffApi.awardBid(appointmentId, bid.id);
}

function placeDefaultBid(appointmentId: string, email: string) {
  const credentials = Object.values(logins).find(
    login => login.email === email,
  );
  if (credentials === undefined) {
    throw new Error(`${email} has no live bid and is not in logins.json`);
  }
  return createProviderApi(API_URL, credentials).placeBid(
    appointmentId,
    DEFAULT_BID_CENTS,
  );
}
