import {
  mdiAccountSwitchOutline,
  mdiCalendarEdit,
  mdiCarCog,
  mdiCheck,
  mdiCloseCircleOutline,
  mdiMapMarkerCheckOutline,
  mdiPencilOutline,
  mdiPhoneOutline,
} from '@mdi/js';
import type { ComponentType } from 'react';
import type { Appointment } from '../../../api/types';
import { NEXT_STEPS } from '../../trip/steps';
import { ChangeVehicleDialog } from './ChangeVehicleDialog';
import {
  CallPatientDialog,
  CancelDialog,
  ReviewLateStepsDialog,
} from './ConfirmationDialogs';
import { EditDetailsDialog } from './EditDetailsDialog';
import { RecordStepDialog } from './RecordStepDialog';
import { ReplaceProviderDialog, RescheduleDialog } from './ReofferDialogs';
import type { CorrectionProps } from './types';

export interface Correction {
  label: string;
  icon: string;
  isDestructive?: boolean;
  isAvailable: (appointment: Appointment) => boolean;
  Dialog: ComponentType<CorrectionProps>;
}

function isAwardedBeforeBoarding({ status }: Appointment): boolean {
  return ['awarded', 'en_route', 'at_pickup'].includes(status);
}

function isCancellable(appointment: Appointment): boolean {
  return (
    appointment.status === 'offered' || isAwardedBeforeBoarding(appointment)
  );
}

export const CORRECTIONS = {
  edit: {
    label: 'Edit details',
    icon: mdiPencilOutline,
    isAvailable: () => true,
    Dialog: EditDetailsDialog,
  },
  reschedule: {
    label: 'Reschedule',
    icon: mdiCalendarEdit,
    isAvailable: isCancellable,
    Dialog: RescheduleDialog,
  },
  replaceProvider: {
    label: 'Replace provider',
    icon: mdiAccountSwitchOutline,
    isAvailable: isAwardedBeforeBoarding,
    Dialog: ReplaceProviderDialog,
  },
  changeVehicle: {
    label: 'Change vehicle',
    icon: mdiCarCog,
    isAvailable: appointment =>
      appointment.vehicle !== null && isAwardedBeforeBoarding(appointment),
    Dialog: ChangeVehicleDialog,
  },
  recordStep: {
    label: 'Record a step',
    icon: mdiMapMarkerCheckOutline,
    isAvailable: ({ status }) => status in NEXT_STEPS,
    Dialog: RecordStepDialog,
  },
  cancel: {
    label: 'Cancel appointment',
    icon: mdiCloseCircleOutline,
    isDestructive: true,
    isAvailable: isCancellable,
    Dialog: CancelDialog,
  },
  callPatient: {
    label: 'Show what to say',
    icon: mdiPhoneOutline,
    isAvailable: () => true,
    Dialog: CallPatientDialog,
  },
  reviewLateSteps: {
    label: 'Mark as reviewed',
    icon: mdiCheck,
    isAvailable: () => true,
    Dialog: ReviewLateStepsDialog,
  },
} satisfies Record<string, Correction>;
