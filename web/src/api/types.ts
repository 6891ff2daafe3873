import type { Schemas } from '../../../src/types/api';
import type { paths } from '../../../src/types/openapi';

export type { Schemas };
export type Appointment = Schemas['StaffAppointment'];

/** The query parameters of a list endpoint, without its paging. */
export type ListFilters<Path extends keyof paths> = paths[Path] extends {
  get: { parameters: { query?: infer Query } };
}
  ? Omit<NonNullable<Query>, 'cursor' | 'limit'>
  : never;
