import { createAnonymousClient } from './jsonClient';
import type { Page, Schemas } from './jsonClient';

// The /dev routes are not in the OpenAPI file, so their types are declared here.

export interface DraftOptions {
  serviceType?: Schemas['ServiceType'];
  mobility?: Schemas['Mobility'];
  languageCode?: string;
  roundTrip?: boolean;
  pickupInMinutes?: number;
  deadlineInMinutes?: number;
}

interface Email {
  to: string;
  subject: string;
  body: string;
}

interface ClockState {
  offsetSeconds: number;
}

export function createDevApi(apiUrl: string) {
  const client = createAnonymousClient(apiUrl);
  return {
    getClock: () => client.get<ClockState>('/dev/clock'),
    /** Moves the server's clock only. */
    advanceClock: (advanceSeconds: number) =>
      client.post<ClockState>('/dev/clock', { advanceSeconds }),
    runJobs: () => client.post('/dev/jobs'),
    getEmails: async () => (await client.get<Page<Email>>('/dev/emails')).items,
    reset: (isSeeded: boolean) => client.post('/dev/reset', { seed: isSeeded }),
    createAppointmentDraft: (options: DraftOptions) =>
      client.post<Schemas['AppointmentCreate']>(
        '/dev/appointment-drafts',
        options,
      ),
  };
}

export type DevApi = ReturnType<typeof createDevApi>;
