import { createBrowserRouter } from 'react-router';
import { AccountPage } from './features/account/AccountPage';
import { AppointmentPage } from './features/appointment/AppointmentPage';
import { AuditLogPage } from './features/audit/AuditLogPage';
import { SignInPage } from './features/auth/SignInPage';
import { BoardPage } from './features/board/BoardPage';
import { DeletionRequestsPage } from './features/deletions/DeletionRequestsPage';
import { InvoicePage } from './features/invoices/InvoicePage';
import { InvoicesPage } from './features/invoices/InvoicesPage';
import { LocationsPage } from './features/locations/LocationsPage';
import { NewAppointmentPage } from './features/newAppointment/NewAppointmentPage';
import { OnboardingPage } from './features/onboarding/OnboardingPage';
import { InvitationPage } from './features/providers/InvitationPage';
import { ProviderPage } from './features/providers/ProviderPage';
import { ProvidersPage } from './features/providers/ProvidersPage';
import { StaffPage } from './features/staff/StaffPage';
import { AccountBoundary } from './shell/AccountBoundary';
import { CrashPage, NotFoundPage } from './shell/ErrorPages';
import { SessionGate } from './shell/SessionGate';

export const router = createBrowserRouter(
  [
    {
      Component: AccountBoundary,
      ErrorBoundary: CrashPage,
      children: [
        { path: 'sign-in', Component: SignInPage },
        { path: 'onboarding', Component: OnboardingPage },
        {
          Component: SessionGate,
          children: [
            { index: true, Component: BoardPage },
            { path: 'appointments/new', Component: NewAppointmentPage },
            { path: 'appointments/:id', Component: AppointmentPage },
            { path: 'invoices', Component: InvoicesPage },
            { path: 'invoices/:id', Component: InvoicePage },
            { path: 'providers', Component: ProvidersPage },
            { path: 'providers/invitations/:id', Component: InvitationPage },
            { path: 'providers/:id', Component: ProviderPage },
            { path: 'locations', Component: LocationsPage },
            { path: 'deletion-requests', Component: DeletionRequestsPage },
            { path: 'colleagues', Component: StaffPage },
            { path: 'audit-log', Component: AuditLogPage },
            { path: 'account', Component: AccountPage },
            { path: '*', Component: NotFoundPage },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
