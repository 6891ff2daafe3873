import { Link } from 'react-router';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { CompanyDate } from '../../components/CompanyDate';
import type { Column } from '../../components/DataTable';
import { NameCell, TwoLineCell } from '../../components/tableCells';
import {
  describeOnTimeRecord,
  getProviderBadge,
  listLanguages,
  listServices,
} from '../../labels/providers';
import { InvitationBadge } from './InvitationBadge';

type Provider = Schemas['StaffProviderSummary'];
type Invitation = Schemas['InvitationSummary'];

function renderServices(row: Provider | Invitation) {
  return (
    <TwoLineCell caption={listLanguages(row.languages)}>
      {listServices(row.serviceTypes)}
    </TwoLineCell>
  );
}

export const PROVIDER_COLUMNS: Column<Provider>[] = [
  {
    header: 'Provider',
    width: '28%',
    render: row => (
      <NameCell name={row.companyName} caption={row.contactName}>
        <Link className="row-link" to={`/providers/${row.id}`}>
          {row.companyName}
        </Link>
      </NameCell>
    ),
  },
  { header: 'Services', render: renderServices },
  {
    header: 'Contact',
    isOptional: true,
    render: row => <TwoLineCell caption={row.email}>{row.phone}</TwoLineCell>,
  },
  { header: 'Record', render: describeOnTimeRecord },
  {
    header: 'Status',
    width: 132,
    render: row => <Badge {...getProviderBadge(row)} />,
  },
];

export const INVITATION_COLUMNS: Column<Invitation>[] = [
  {
    header: 'Invitee',
    render: row => (
      <NameCell
        name={row.companyName ?? row.email}
        caption={row.companyName && row.email}
      >
        <Link className="row-link" to={`/providers/invitations/${row.id}`}>
          {row.companyName ?? row.email}
        </Link>
      </NameCell>
    ),
  },
  { header: 'Services', isOptional: true, render: renderServices },
  {
    header: 'Invited',
    width: 140,
    render: row => <CompanyDate instant={row.createdAt} />,
  },
  {
    header: 'Status',
    width: 190,
    render: row => <InvitationBadge invitation={row} />,
  },
];
