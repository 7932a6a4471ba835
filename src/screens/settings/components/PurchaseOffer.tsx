import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useProducts} from '../../../api/billing';
import {ApiError, getErrorMessage} from '../../../api/errors';
import {Button} from '../../../components/buttons/Button';
import {LinkRow} from '../../../components/buttons/LinkRow';
import {Notice} from '../../../components/feedback/Notice';
import {QueryBoundary} from '../../../components/feedback/QueryBoundary';
import {SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../services/context';
import type {Billing, Plan} from '../../../services/providers';
import {radii} from '../../../theme';
import {PaywallLayout} from './PaywallLayout';
import {PlanPicker} from './PlanPicker';

// A purchase or restore that starts a membership replaces this component.
const OUTCOME_MESSAGES = {
  pending: 'pending',
  cancelled: 'cancelled',
  purchased: 'failed',
  restored: 'nothingToRestore',
} as const;

export const PurchaseOffer = ({billing}: {billing: Billing}) => {
  const {t} = useTranslation(['membership', 'common']);
  const {device} = usePlatform();
  const navigation = useNavigation();
  const productsQuery = useProducts(billing);
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const plan = chosenPlan ?? productsQuery.data?.[0]?.plan;

  const {
    mutate: callStore,
    isPending,
    data: outcome,
    error,
  } = useMutation({
    mutationFn: (request: Plan | 'restore') =>
      request === 'restore'
        ? billing.restorePurchases().then(() => 'restored' as const)
        : billing.purchasePlan(request),
    onSuccess: result => {
      if (result === 'purchased') {
        device.triggerHaptic?.('success');
      }
    },
    meta: {isErrorShownInline: true},
  });

  const footer = (
    <>
      {outcome && <Notice body={t(OUTCOME_MESSAGES[outcome])} />}
      {error && (
        <Notice
          tone="danger"
          body={
            error instanceof ApiError ? getErrorMessage(error) : t('failed')
          }
        />
      )}
      <Button
        label={t('common:actions.continue')}
        isLoading={isPending}
        isDisabled={!plan || outcome === 'pending'}
        onPress={() => plan && callStore(plan)}
      />
      <LinkRow
        links={[
          {label: t('restore'), onPress: () => callStore('restore')},
          {
            label: t('terms'),
            onPress: () => navigation.navigate('Legal', {page: 'terms'}),
          },
        ]}
      />
    </>
  );

  return (
    <PaywallLayout title={t('title')} footer={footer}>
      <QueryBoundary
        query={productsQuery}
        skeleton={<SkeletonBlock height={100} radius={radii.card} />}>
        {products =>
          products.length > 0 ? (
            <>
              <PlanPicker
                products={products}
                selectedPlan={plan}
                onSelect={setChosenPlan}
              />
              <Text variant="caption" color="textMuted" align="center">
                {t('renews')}
              </Text>
            </>
          ) : (
            <Notice body={t('unavailable')} />
          )
        }
      </QueryBoundary>
    </PaywallLayout>
  );
};
