import { useRef, useState } from 'react';
import { createAppointment } from '../../api/appointments';
import { isRefusal } from '../../api/errors';
import type { Appointment, Schemas } from '../../api/types';
import { useShowToast } from '../../components/Toast';
import { formatCount } from '../../utils/format';

type Body = Schemas['AppointmentCreate'];

/** Omits `bidDeadline`, whose presets give another value on each attempt. */
function serializeInput(body: Body): string {
  return JSON.stringify({ ...body, bidDeadline: undefined });
}

/** Returns a function that creates one appointment, however often a failed request is repeated. */
export function useSendOffer(): (body: Body) => Promise<Appointment> {
  const showToast = useShowToast();
  const [id] = useState(() =>
    window.isSecureContext ? crypto.randomUUID() : undefined,
  );
  const unansweredInputRef = useRef<string>(undefined);

  return async body => {
    const input = serializeInput(body);
    try {
      const appointment = await createAppointment({ ...body, id });
      // The server answers a repeated `id` with the first request's appointment.
      const mayLackChanges = input !== (unansweredInputRef.current ?? input);
      showToast(
        mayLackChanges
          ? {
              message:
                'Offer sent. Check its details: your first attempt may have been the one saved.',
              isError: true,
            }
          : {
              message: `Offer sent to ${formatCount(appointment.offerCount, 'provider')}.`,
            },
      );
      return appointment;
    } catch (error) {
      if (!isRefusal(error)) {
        unansweredInputRef.current ??= input;
      }
      throw error;
    }
  };
}
