import { mdiCar, mdiPencilOutline } from '@mdi/js';
import { useState, type ComponentType } from 'react';
import { useParams } from 'react-router';
import { useProvider } from '../../api/providers';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button, ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { CompanyDate } from '../../components/CompanyDate';
import { Item } from '../../components/ItemList';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryState';
import {
  describeOnTimeRecord,
  describeVehicle,
  formatVehicleName,
  getProviderBadge,
} from '../../labels/providers';
import { CommitmentList } from './CommitmentList';
import { DocumentsCard, ProfileCard } from './ProfileCards';
import {
  EditProviderDialog,
  ReinstateDialog,
  SuspendDialog,
  type ProviderDialogProps,
} from './ProviderDialogs';

function ProviderView({
  provider,
}: {
  provider: Schemas['StaffProviderDetail'];
}) {
  const [open, setOpen] = useState<{
    Dialog: ComponentType<ProviderDialogProps>;
  }>();
  const { commitments, vehicles, erasedAt } = provider;
  const isActive = provider.status === 'active';

  return (
    <Page
      title={provider.companyName}
      parentPath="/providers"
      badge={<Badge {...getProviderBadge(provider)} />}
      subtitle={describeOnTimeRecord(provider)}
      actions={
        <>
          <ButtonLink to={`/invoices?status=all&provider=${provider.id}`}>
            View invoices
          </ButtonLink>
          {!erasedAt && (
            <>
              <Button
                icon={mdiPencilOutline}
                onClick={() => setOpen({ Dialog: EditProviderDialog })}
              >
                Edit
              </Button>
              <Button
                onClick={() =>
                  setOpen({
                    Dialog: isActive ? SuspendDialog : ReinstateDialog,
                  })
                }
              >
                {isActive ? 'Suspend' : 'Reinstate'}
              </Button>
            </>
          )}
        </>
      }
    >
      {erasedAt && (
        <Banner tone="neutral">
          This provider’s data was erased on <CompanyDate instant={erasedAt} />{' '}
          at their request. Their invoices remain.
        </Banner>
      )}
      <div className="columns columns--aside-first">
        <div className="stack">
          <ProfileCard
            profile={provider}
            extraDetails={{
              Approved: <CompanyDate instant={provider.createdAt} />,
            }}
          />
          <Card title="Vehicles">
            {vehicles.length === 0 ? (
              <p className="secondary">
                None. Providers add their vehicles in the app.
              </p>
            ) : (
              <ul className="item-list">
                {vehicles.map(vehicle => (
                  <Item
                    key={vehicle.id}
                    icon={mdiCar}
                    tone="primary"
                    title={formatVehicleName(vehicle)}
                    caption={describeVehicle(vehicle)}
                  />
                ))}
              </ul>
            )}
          </Card>
          <DocumentsCard documents={provider.documents} />
        </div>
        <Card title="Open assignments and bids">
          {commitments.length === 0 ? (
            <p className="secondary">Nothing is open.</p>
          ) : (
            <CommitmentList commitments={commitments} />
          )}
        </Card>
      </div>
      {open && (
        <open.Dialog provider={provider} onClose={() => setOpen(undefined)} />
      )}
    </Page>
  );
}

export function ProviderPage() {
  const { id = '' } = useParams();
  return (
    <QueryPage query={useProvider(id)} title="Provider" parentPath="/providers">
      {provider => <ProviderView provider={provider} />}
    </QueryPage>
  );
}
