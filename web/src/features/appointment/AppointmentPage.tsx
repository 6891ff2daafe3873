import { mdiContentCopy, mdiKeyboardReturn } from '@mdi/js';
import { useState } from 'react';
import { useNavigate, useParams } from 'react-router';
import { useAppointment } from '../../api/appointments';
import type { Appointment } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Menu, type MenuItem } from '../../components/Menu';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryState';
import {
  formatPatientName,
  getStatusBadge,
  SERVICE_TYPES,
} from '../../labels/appointments';
import { formatDateTime, joinParts } from '../../utils/format';
import { getZoneAbbreviation } from '../../utils/timeZone';
import { TimelineCard } from '../trip/TimelineCard';
import { TripMapCard } from '../trip/TripMapCard';
import { AppointmentBanners } from './AppointmentBanners';
import { BidsCard } from './BidsCard';
import { CORRECTIONS, type Correction } from './corrections/corrections';
import { DetailsCard } from './DetailsCard';
import { NoticesCard } from './NoticesCard';
import { ProviderCard } from './ProviderCard';
import './AppointmentPage.css';

function AppointmentView({ appointment }: { appointment: Appointment }) {
  const navigate = useNavigate();
  const [correction, setCorrection] = useState<Correction>();
  const { id, scheduledPickupAt, serviceType } = appointment;
  const isOffered = appointment.status === 'offered';
  const pickupTime = `${formatDateTime(scheduledPickupAt)} ${getZoneAbbreviation(Date.parse(scheduledPickupAt), appointment.timeZone)}`;

  const {
    edit,
    reschedule,
    replaceProvider,
    changeVehicle,
    recordStep,
    cancel,
  } = CORRECTIONS;
  const menuItems: MenuItem[] = [
    {
      label: 'Duplicate',
      icon: mdiContentCopy,
      onSelect: () => navigate(`/appointments/new?copyOf=${id}`),
    },
    ...(serviceType === 'interpreting'
      ? []
      : [
          {
            label: 'Offer the return ride',
            icon: mdiKeyboardReturn,
            onSelect: () => navigate(`/appointments/new?returnOf=${id}`),
          },
        ]),
    ...[reschedule, replaceProvider, changeVehicle, recordStep, cancel]
      .filter(item => item.isAvailable(appointment))
      .map(item => ({ ...item, onSelect: () => setCorrection(item) })),
  ];

  return (
    <Page
      title={formatPatientName(appointment)}
      documentTitle="Appointment"
      parentPath="/"
      badge={<Badge {...getStatusBadge(appointment)} />}
      subtitle={joinParts(pickupTime, SERVICE_TYPES[serviceType].label)}
      actions={
        <>
          <Button icon={edit.icon} onClick={() => setCorrection(edit)}>
            {edit.label}
          </Button>
          <Menu label="Actions" items={menuItems} />
        </>
      }
    >
      <AppointmentBanners appointment={appointment} onCorrect={setCorrection} />
      <div className="columns appointment-columns">
        <ProviderCard appointment={appointment} />
        <div className="stack appointment-columns__main">
          {isOffered && <BidsCard appointment={appointment} />}
          <TripMapCard appointment={appointment} />
          <TimelineCard appointment={appointment} />
          {!isOffered && appointment.bids.length > 0 && (
            <BidsCard appointment={appointment} />
          )}
        </div>
        <div className="stack">
          <DetailsCard appointment={appointment} />
          <NoticesCard appointment={appointment} />
        </div>
      </div>
      {correction && (
        <correction.Dialog
          appointment={appointment}
          onClose={() => setCorrection(undefined)}
        />
      )}
    </Page>
  );
}

export function AppointmentPage() {
  const { id = '' } = useParams();
  return (
    <QueryPage query={useAppointment(id)} title="Appointment" parentPath="/">
      {appointment => <AppointmentView appointment={appointment} />}
    </QueryPage>
  );
}
