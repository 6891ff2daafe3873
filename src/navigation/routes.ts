import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Credentials } from '../hooks/useSession';
import type { Vehicle } from '../types/api';

export type TabParams = {
  Offers: { segment: 'open' | 'myBids' } | undefined;
  Assignments: undefined;
  Invoices: undefined;
  Profile: undefined;
};

export type StackParams = {
  SignIn: undefined;
  NewPassword: Credentials;
  ResetPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Inbox: undefined;
  OfferDetail: { appointmentId: string };
  AssignmentDetail: { appointmentId: string };
  LiveTrip: { appointmentId: string };
  InvoiceDetail: { invoiceId: string };
  Vehicles: undefined;
  VehicleForm: { vehicle?: Vehicle };
  Display: undefined;
};

export type RouteProps<Name extends keyof StackParams> = StackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
