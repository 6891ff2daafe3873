import type { Account } from '../accounts';
import { createSignedInClient } from './jsonClient';
import type { Page, Schemas } from './jsonClient';

function canCarry(
  vehicle: Schemas['VehicleOutput'],
  mobility: Schemas['Mobility'],
): boolean {
  return {
    ambulatory: true,
    wheelchair: vehicle.wheelchairAccessible,
    stretcher: vehicle.stretcherCapable,
  }[mobility];
}

/** Acts as a provider on another phone. */
export function createProviderApi(apiUrl: string, account: Account) {
  const client = createSignedInClient(apiUrl, '/auth/login', account);

  async function findVehicleId(appointmentId: string) {
    const offer = await client.get<Schemas['OfferSummary']>(
      `/offers/${appointmentId}`,
    );
    if (offer.serviceType === 'interpreting') {
      return undefined;
    }
    const vehicles =
      await client.get<Page<Schemas['VehicleOutput']>>('/vehicles');
    const vehicle = vehicles.items.find(item => canCarry(item, offer.mobility));
    if (vehicle === undefined) {
      throw new Error(
        `the provider has no vehicle for mobility ${offer.mobility}`,
      );
    }
    return vehicle.id;
  }

  return {
    ...client,
    /** Bids with the first vehicle that fits the offer. */
    placeBid: async (appointmentId: string, amountCents: number) =>
      client.put<Schemas['BidOutput']>(`/bids/${appointmentId}`, {
        amountCents,
        vehicleId: await findVehicleId(appointmentId),
      }),
  };
}

export type ProviderApi = ReturnType<typeof createProviderApi>;
