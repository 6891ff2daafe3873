import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { VehicleSelect } from '../../components/VehicleSelect';
import { useProvider } from '../../hooks/useServices';
import { COMPACT_FONT_SCALE, fonts } from '../../theme/tokens';
import type { FullOffer, Vehicle } from '../../types/api';
import { hasReturnRide, hasRide } from '../../utils/appointment';
import { getVisibleError, keepText } from '../../utils/formField';
import {
  type BidFormValues,
  getNoteLength,
  getValidCents,
} from './bidFormRules';
import { BidRate } from './BidRate';
import { OverlapNotice } from './OverlapNotice';

interface BidFieldsProps {
  offer: FullOffer;
  vehicles: Vehicle[];
  values: BidFormValues;
  isReadOnly: boolean;
}

export function BidFields({
  offer,
  vehicles,
  values,
  isReadOnly,
}: BidFieldsProps) {
  const { t } = useTranslation();
  const { rules } = useProvider();
  const vehicleField = useField<string>('vehicleId', { parse: keepText });
  const amountCents = getValidCents(values.amount, rules);
  const noteHint = t('bid.noteLength', {
    length: getNoteLength(values.note),
    max: rules.bidNoteMaxLength,
  });

  return (
    <Card>
      {offer.bid?.status === 'withdrawn' && !isReadOnly && (
        <Notice tone="neutral" message={t('bid.withdrawnNotice')} />
      )}
      <TextField
        name="amount"
        label={t('bid.amount')}
        hint={hasReturnRide(offer) ? t('bid.roundTripHint') : undefined}
        placeholder="0.00"
        inputMode="decimal"
        readOnly={isReadOnly}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.amount}
        leading={
          <AppText
            aria-hidden
            variant="heading"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            $
          </AppText>
        }
        trailing={
          amountCents !== null && (
            <BidRate offer={offer} amountCents={amountCents} />
          )
        }
      />
      {hasRide(offer) && vehicles.length > 0 && (
        <VehicleSelect
          vehicles={vehicles}
          mobility={offer.mobility}
          vehicleId={values.vehicleId}
          onChange={vehicleField.input.onChange}
          error={getVisibleError(vehicleField.meta)}
          isReadOnly={isReadOnly}
        />
      )}
      <OverlapNotice offer={offer} vehicleId={values.vehicleId} />
      <TextField
        name="note"
        label={t('bid.note')}
        hint={values.note === '' ? undefined : noteHint}
        placeholder={isReadOnly ? undefined : t('bid.notePlaceholder')}
        multiline
        readOnly={isReadOnly}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: fonts.bold, fontSize: 24, paddingVertical: 10 },
});
