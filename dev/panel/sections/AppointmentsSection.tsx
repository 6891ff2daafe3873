import { useQuery } from '@tanstack/react-query';
import moment from 'moment';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { DraftOptions } from '../../serverApi/devApi';
import type { Page, Schemas } from '../../serverApi/jsonClient';
import { awardOffer, getCompetitor } from '../awardOffer';
import { SelectField } from '../fields';
import { ItemList } from '../ItemList';
import { Section } from '../Section';
import type { ControlsProps } from '../Section';
import { staffApi } from '../serverApis';
import { useAction } from '../useAction';

type Appointment = Schemas['BoardAppointment'];

/** A trip can start 60 minutes before pickup, so this one can start at once. */
const STARTABLE_RIDE: DraftOptions = {
  pickupInMinutes: 45,
  deadlineInMinutes: 20,
};

const DRAFTS: [DraftOptions, string][] = [
  [STARTABLE_RIDE, 'Ride in 45 minutes'],
  [{ pickupInMinutes: 1440, deadlineInMinutes: 180 }, 'Ride tomorrow'],
  [
    { pickupInMinutes: 240, deadlineInMinutes: 2 },
    'Bidding closes in 2 minutes',
  ],
  [{ ...STARTABLE_RIDE, mobility: 'wheelchair' }, 'Wheelchair ride'],
  [{ ...STARTABLE_RIDE, roundTrip: true }, 'Round trip'],
  [
    { ...STARTABLE_RIDE, serviceType: 'interpreting', languageCode: 'es' },
    'Spanish interpreting',
  ],
  [
    { ...STARTABLE_RIDE, serviceType: 'both', languageCode: 'es' },
    'Ride with interpreting',
  ],
];

const CANCELLABLE_QUERY =
  'status=offered&status=awarded&status=en_route&status=at_pickup&limit=200';

function describeAppointment(appointment: Appointment) {
  const { status, liveBidCount, pickupArea, scheduledPickupAt } = appointment;
  const state =
    status === 'offered'
      ? `${liveBidCount} ${liveBidCount === 1 ? 'bid' : 'bids'}`
      : status.replace('_', ' ');
  return {
    title: moment.parseZone(scheduledPickupAt).format('ddd h:mm A'),
    detail: `${state} · ${pickupArea}`,
  };
}

export function AppointmentsSection({ controls }: ControlsProps) {
  const provider = useStore(controls.sessionStore, state => state.provider);
  const [draft, setDraft] = useState(STARTABLE_RIDE);
  const { runAction, isPending, error } = useAction();
  const query = useQuery({
    queryKey: ['appointments'],
    queryFn: () =>
      staffApi.get<Page<Appointment>>(
        `/staff/appointments?${CANCELLABLE_QUERY}`,
      ),
  });
  const appointments = (query.data?.items ?? [])
    .filter(
      ({ providerId }) => providerId === null || providerId === provider?.id,
    )
    .sort(
      (a, b) =>
        Date.parse(a.scheduledPickupAt) - Date.parse(b.scheduledPickupAt),
    );

  function renderActions({ id, status }: Appointment) {
    return (
      <>
        {status === 'offered' && provider && (
          <>
            <button
              title="Award to the signed-in provider"
              onClick={() => runAction(() => awardOffer(id, provider.email))}
            >
              Award
            </button>
            <button
              title="Award to a competitor"
              onClick={() =>
                runAction(() =>
                  awardOffer(id, getCompetitor(provider.email).email),
                )
              }
            >
              To competitor
            </button>
          </>
        )}
        <button
          className="danger"
          onClick={() => runAction(() => staffApi.cancelAppointment(id))}
        >
          Cancel
        </button>
      </>
    );
  }

  return (
    <Section
      title="Appointments"
      icon="tag-outline"
      summary="As the coordinator"
      isPending={isPending}
      error={error ?? query.error}
    >
      <div className="field">
        <SelectField
          label="New offer"
          options={DRAFTS}
          value={draft}
          onChange={setDraft}
        />
        <button
          className="primary"
          onClick={() => runAction(() => staffApi.createAppointment(draft))}
        >
          Create
        </button>
      </div>
      <ItemList
        emptyText="No open offers or assignments."
        items={appointments.map(appointment => ({
          key: appointment.id,
          ...describeAppointment(appointment),
          actions: renderActions(appointment),
        }))}
      />
    </Section>
  );
}
