import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/Card';
import { LoadingState } from '../../../components/ui/EmptyState';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import type { SubscriptionOffer } from '../../../services/billing';
import type { BillingState } from '../hooks/useBillingStatus';

export function formatOfferPrice(
  t: TFunction,
  { displayPrice, period }: SubscriptionOffer,
): string {
  return t(`subscription.prices.${period.unit}`, { price: displayPrice, count: period.count });
}

type OfferListProps = {
  readonly billingState: BillingState;
  readonly selectedOffer: SubscriptionOffer | undefined;
  readonly onSelect: (productId: string) => void;
  readonly onRetry: () => void;
};

export function OfferList({
  billingState,
  selectedOffer,
  onSelect,
  onRetry,
}: OfferListProps): ReactElement {
  const { t } = useTranslation();
  if (billingState === 'loading') return <LoadingState />;
  if (billingState === 'offline')
    return <Notice icon="cloud-offline-outline" message={t('subscription.offline')} />;
  if (billingState === 'failed') {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={t('subscription.errors.storeUnavailable')}
        action={{ label: t('common.actions.retry'), onPress: onRetry }}
      />
    );
  }
  if (billingState.hasPendingPurchase)
    return <Notice tone="warning" icon="time-outline" message={t('subscription.pending')} />;
  return (
    <RowGroup>
      {billingState.offers.map((offer) => {
        const isSelected = offer === selectedOffer;
        return (
          <ListRow
            key={offer.productId}
            accessibilityRole="radio"
            aria-checked={isSelected}
            leading={
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                color={isSelected ? 'accentText' : 'outline'}
              />
            }
            title={t(`subscription.periods.${offer.period.unit}`, { count: offer.period.count })}
            trailing={<AppText variant="bodyStrong">{formatOfferPrice(t, offer)}</AppText>}
            onPress={() => onSelect(offer.productId)}
          />
        );
      })}
    </RowGroup>
  );
}
