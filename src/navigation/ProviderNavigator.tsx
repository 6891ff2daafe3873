import { AssignmentDetailScreen } from '../screens/assignmentDetail/AssignmentDetailScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { InvoiceDetailScreen } from '../screens/invoices/InvoiceDetailScreen';
import { LiveTripScreen } from '../screens/liveTrip/LiveTripScreen';
import { OfferDetailScreen } from '../screens/offerDetail/OfferDetailScreen';
import { DisplayScreen } from '../screens/profile/DisplayScreen';
import { VehicleFormScreen } from '../screens/vehicles/VehicleFormScreen';
import { VehiclesScreen } from '../screens/vehicles/VehiclesScreen';
import { NotificationBanner } from './NotificationBanner';
import { Stack, useStackOptions } from './stack';
import { TabNavigator } from './TabNavigator';

// A route id makes a link to another record push a screen, so the open one keeps its input.
function getAppointmentRouteId(route: { params: { appointmentId: string } }) {
  return route.params.appointmentId;
}

export function ProviderNavigator() {
  const sheetOptions = useStackOptions('slide_from_bottom');
  return (
    <>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen
          name="OfferDetail"
          component={OfferDetailScreen}
          getId={getAppointmentRouteId}
        />
        <Stack.Screen
          name="AssignmentDetail"
          component={AssignmentDetailScreen}
          getId={getAppointmentRouteId}
        />
        <Stack.Screen
          name="LiveTrip"
          component={LiveTripScreen}
          getId={getAppointmentRouteId}
          // A pan on the map must not dismiss the screen.
          options={{ ...sheetOptions, gestureEnabled: false }}
        />
        <Stack.Screen
          name="InvoiceDetail"
          component={InvoiceDetailScreen}
          getId={({ params }) => params.invoiceId}
        />
        <Stack.Screen name="Vehicles" component={VehiclesScreen} />
        <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
        <Stack.Screen name="Display" component={DisplayScreen} />
      </Stack.Navigator>
      <NotificationBanner />
    </>
  );
}
