import type {
  AppointmentStatus,
  BidStatus,
  InvoiceStatus,
  Mobility,
  NotificationType,
  ServiceType,
  Vehicle,
} from '../types/api';
import type { TrackingStatus } from '../stores/tripStore';
import type { ChipAppearance } from './Chip';
import type { IconName } from './Icon';

type Appearances<Key extends string> = Record<Key, Required<ChipAppearance>>;

export const SERVICE_ICONS: Record<ServiceType, IconName> = {
  transport: 'car',
  interpreting: 'translate',
  both: 'translate',
};

export const MOBILITY_ICONS: Record<Mobility, IconName> = {
  ambulatory: 'walk',
  wheelchair: 'wheelchair-accessibility',
  stretcher: 'bed-outline',
};

/** A vehicle has no body type, so one that carries a wheelchair or a stretcher is drawn as a van. */
export function getVehicleIcon(vehicle: Vehicle): IconName {
  return vehicle.wheelchairAccessible || vehicle.stretcherCapable
    ? 'van-passenger'
    : 'car-side';
}

export const STATUS_APPEARANCES: Appearances<AppointmentStatus> = {
  offered: { tone: 'neutral', icon: 'tag-outline' },
  awarded: { tone: 'primary', icon: 'trophy-outline' },
  en_route: { tone: 'warning', icon: 'navigation-variant' },
  at_pickup: { tone: 'warning', icon: 'map-marker-check' },
  on_board: { tone: 'warning', icon: 'account-check' },
  completed: { tone: 'success', icon: 'check' },
  no_show: { tone: 'neutral', icon: 'account-off-outline' },
  cancelled: { tone: 'danger', icon: 'close-circle-outline' },
  expired: { tone: 'neutral', icon: 'timer-off-outline' },
};

export const BID_APPEARANCES: Appearances<BidStatus> = {
  placed: { tone: 'success', icon: 'check' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
  won: { tone: 'primary', icon: 'trophy-outline' },
  lost: { tone: 'danger', icon: 'close' },
};

export const INVOICE_APPEARANCES: Appearances<InvoiceStatus> = {
  submitted: { tone: 'primary', icon: 'send-check-outline' },
  accepted: { tone: 'success', icon: 'check' },
  disputed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export const NOTIFICATION_APPEARANCES: Appearances<NotificationType> = {
  offer: { tone: 'primary', icon: 'tag-outline' },
  bid_won: { tone: 'success', icon: 'trophy-outline' },
  bid_lost: { tone: 'neutral', icon: 'tag-off-outline' },
  offer_cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  offer_expired: { tone: 'neutral', icon: 'timer-off-outline' },
  reminder: { tone: 'warning', icon: 'alarm' },
  cancelled: { tone: 'danger', icon: 'close-circle-outline' },
  invoice_accepted: { tone: 'success', icon: 'file-check-outline' },
  invoice_disputed: { tone: 'danger', icon: 'file-alert-outline' },
};

export const TRACKING_APPEARANCES: Appearances<TrackingStatus> = {
  on: { tone: 'success', icon: 'crosshairs-gps' },
  weakSignal: { tone: 'warning', icon: 'crosshairs-question' },
  paused: { tone: 'danger', icon: 'crosshairs-off' },
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
};
