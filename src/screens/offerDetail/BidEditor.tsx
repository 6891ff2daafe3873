import { useRef } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { DiscardGuard } from '../../components/DiscardGuard';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollBody } from '../../components/ScrollBody';
import { useHasPassed } from '../../hooks/useClockValue';
import { hasErrorCode } from '../../hooks/useErrorText';
import { useSubmitBid } from '../../hooks/useOffers';
import { useProvider } from '../../hooks/useServices';
import { useVehicles } from '../../hooks/useVehicles';
import type { FullOffer } from '../../types/api';
import { hasRide } from '../../utils/appointment';
import { BidDock } from './BidDock';
import { BidFields } from './BidFields';
import {
  type BidFormValues,
  getInitialValues,
  getValidCents,
  toBidInput,
  validateBid,
} from './bidFormRules';
import { OfferOverview } from './OfferOverview';

export function BidEditor(props: { offer: FullOffer; onClose(): void }) {
  const { offer, onClose } = props;
  const { t } = useTranslation();
  const { rules } = useProvider();
  const vehiclesQuery = useVehicles();
  const submitBid = useSubmitBid(offer.appointmentId);
  const scrollRef = useRef<ScrollView>(null);
  const isClosed =
    useHasPassed(offer.bidDeadline) ||
    hasErrorCode(submitBid.error, 'bidding_closed');
  const vehicles = hasRide(offer) ? vehiclesQuery.data : [];

  if (!vehicles) {
    return (
      <ScrollBody>
        <OfferOverview offer={offer} />
        <QueryFallback query={vehiclesQuery} />
      </ScrollBody>
    );
  }

  return (
    <Form<BidFormValues>
      initialValues={getInitialValues(offer, vehicles)}
      keepDirtyOnReinitialize
      validate={values => validateBid(t, values, { offer, vehicles, rules })}
      onSubmit={values => {
        Keyboard.dismiss();
        submitBid.mutate(toBidInput(values, rules), { onSuccess: onClose });
      }}
    >
      {({ form, values, dirty }) => (
        <>
          <ScrollBody ref={scrollRef}>
            <OfferOverview offer={offer} />
            <BidFields
              offer={offer}
              vehicles={vehicles}
              values={values}
              isReadOnly={isClosed}
            />
          </ScrollBody>
          <BidDock
            offer={offer}
            amountCents={getValidCents(values.amount, rules)}
            needsVehicle={hasRide(offer) && vehicles.length === 0}
            isClosed={isClosed}
            submission={submitBid}
            onCancel={onClose}
            onSubmit={() => {
              void form.submit();
              if (form.getState().invalid) {
                scrollRef.current?.scrollToEnd();
              }
            }}
          />
          <DiscardGuard
            hasUnsavedInput={
              Boolean(dirty) && !isClosed && !submitBid.isPending
            }
          />
        </>
      )}
    </Form>
  );
}
