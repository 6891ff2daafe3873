import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionDock } from '../../components/ActionDock';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import type { Offer } from '../../types/api';
import { BidSummary } from './BidSummary';
import { OfferSummaryCard } from './OfferSummaryCard';
import { OutcomeNotice } from './OutcomeNotice';

/** An awarded, cancelled or expired offer, whose addresses the server no longer sends. */
export function ClosedOffer({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appointmentId, bid } = offer;
  return (
    <>
      <ScrollBody>
        <OutcomeNotice offer={offer} />
        <OfferSummaryCard offer={offer} />
        {bid && <BidSummary offer={offer} bid={bid} />}
      </ScrollBody>
      <ActionDock>
        {bid?.status === 'won' ? (
          <Button
            label={t('offer.viewAssignment')}
            onPress={() =>
              navigation.navigate('AssignmentDetail', { appointmentId })
            }
          />
        ) : (
          <Button
            variant="secondary"
            label={t('offer.seeOpenOffers')}
            onPress={() =>
              navigation.navigate(
                'Tabs',
                { screen: 'Offers', params: { segment: 'open' } },
                { pop: true },
              )
            }
          />
        )}
      </ActionDock>
    </>
  );
}
