import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { FREE_PLAN_LIMITS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRunAction } from '../../hooks/useRunAction';
import {
  selectEntitlement,
  selectIsSubscribed,
} from '../../state/subscription/subscriptionSelectors';
import { formatOfferPrice, OfferList } from './components/OfferList';
import { PlanSummary } from './components/PlanSummary';
import { UsageMeters } from './components/UsageMeters';
import { useBillingStatus } from './hooks/useBillingStatus';
import { usePurchase } from './hooks/usePurchase';

function StoreLinks({ children }: { readonly children?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useAppStore().services.billing;
  const runAction = useRunAction();
  return (
    <View style={styles.links}>
      {children}
      <Button
        variant="text"
        isCompact
        label={t('subscription.terms')}
        onPress={() => runAction(() => Linking.openURL(termsUrl))}
      />
      <Button
        variant="text"
        isCompact
        label={t('subscription.privacy')}
        onPress={() => runAction(() => Linking.openURL(privacyUrl))}
      />
    </View>
  );
}

function ActivePlan({ expiresAt }: { readonly expiresAt: number | null }): ReactElement {
  const { t } = useTranslation();
  const { services, dateFormatter } = useAppStore();
  const runAction = useRunAction();
  const description =
    expiresAt === null
      ? undefined
      : t('subscription.paidUntil', { date: dateFormatter.formatDate(expiresAt, 'dayMonthYear') });
  return (
    <ScreenLayout header={<BackHeader title={t('subscription.title')} />}>
      <PlanSummary headline={t('subscription.headline.active')} description={description} />
      <Button
        variant="outlined"
        label={t('subscription.manage')}
        onPress={() => runAction(() => services.billing.openManagement())}
      />
      <StoreLinks />
    </ScreenLayout>
  );
}

function PlanOffer({
  topic,
  hasExpired,
}: {
  readonly topic: 'offer' | 'tactics' | 'teams';
  readonly hasExpired: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { billingState: storeState, reload } = useBillingStatus();
  const { runningAction, isPending, purchase, restore } = usePurchase();
  const [productId, setProductId] = useState<string | null>(null);

  const billingState =
    isPending && typeof storeState === 'object'
      ? { ...storeState, hasPendingPurchase: true }
      : storeState;
  const offers =
    typeof billingState === 'object' && !billingState.hasPendingPurchase ? billingState.offers : [];
  const offer = offers.find((candidate) => candidate.productId === productId) ?? offers[0];
  const footer = offer && (
    <>
      <AppText variant="secondary" isCentered>
        {t('subscription.renewalTerms')}
      </AppText>
      <Button
        label={t('subscription.subscribe', { price: formatOfferPrice(t, offer) })}
        isLoading={runningAction === 'purchase'}
        disabled={runningAction === 'restore'}
        onPress={() => purchase(offer.productId)}
      />
    </>
  );
  return (
    <ScreenLayout header={<BackHeader title={t('subscription.title')} />} footer={footer}>
      {hasExpired && <Notice tone="warning" message={t('subscription.expired')} />}
      <PlanSummary
        headline={t(`subscription.headline.${topic}`)}
        description={t(`subscription.description.${topic}`, FREE_PLAN_LIMITS)}
      />
      <OfferList
        billingState={billingState}
        selectedOffer={offer}
        onSelect={setProductId}
        onRetry={reload}
      />
      <UsageMeters />
      <StoreLinks>
        <Button
          variant="text"
          isCompact
          label={t('subscription.restore')}
          isLoading={runningAction === 'restore'}
          disabled={runningAction === 'purchase'}
          onPress={restore}
        />
      </StoreLinks>
    </ScreenLayout>
  );
}

export function SubscriptionScreen({ route }: ScreenProps<'Subscription'>): ReactElement {
  const now = useCurrentTime();
  const isSubscribed = useAppState((state) => selectIsSubscribed(state, now));
  const expiresAt = useAppState(selectEntitlement)?.expiresAt ?? null;
  const navigation = useNavigation();
  const reachedLimit = route.params?.reachedLimit;
  // Once the limit is lifted, the user returns to the screen where it stopped them.
  useEffect(() => {
    if (isSubscribed && reachedLimit && navigation.isFocused()) navigation.goBack();
  }, [isSubscribed, reachedLimit, navigation]);

  if (isSubscribed) return <ActivePlan expiresAt={expiresAt} />;
  return <PlanOffer topic={reachedLimit ?? 'offer'} hasExpired={expiresAt !== null} />;
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    marginTop: -SPACING.sm,
  },
});
