import { useEffect, useState } from 'react';

import { t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

import { PlanEnding } from '../../components/premium/PlanEnding';
import { RecoveryCode } from '../../components/premium/RecoveryCode';
import { Screen } from '../../components/Screen';
import { usePremiumSync } from '../../hooks/usePremiumSync';
import { useServerTask } from '../../hooks/useServerTask';
import type { ScreenProps } from '../../navigation/routes';
import { loadPlanOffers, type PlanOffers } from '../../store/premium/premium';
import { recordsApi } from '../../store/recordsApi';
import { useAppDispatch, useAppSelector } from '../../store/store';

import { Checkout } from './components/Checkout';
import { EarlierCode } from './components/EarlierCode';
import { PlanStatus } from './components/PlanStatus';
import { Purchases } from './components/Purchases';
import { UnpricedPlans } from './components/UnpricedPlans';

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>) {
  const dispatch = useAppDispatch();
  const { data: premium } = recordsApi.usePremiumQuery();
  const [planOffers, setPlanOffers] = useState<PlanOffers>();
  const canBuy = premium !== undefined && premium.grant?.plan !== 'lifetime';
  const [newest] = premium?.purchases ?? [];
  const failure = useAppSelector(({ premiumCheck }) => premiumCheck.failure);

  usePremiumSync();
  useServerTask('prices');
  useEffect(() => {
    if (canBuy) void dispatch(loadPlanOffers()).then(setPlanOffers);
  }, [canBuy, dispatch]);

  return (
    <Screen title={t('Premium')} contentKey={newest?.txnId}>
      {failure ? <Notice tone="danger" text={failure} /> : null}
      {premium && (
        <>
          <PlanStatus premium={premium} />
          <PlanEnding />
          <Purchases purchases={premium.purchases} sandbox={planOffers?.sandbox ?? false} />
          {premium.code && (premium.grant || newest || premium.hasLoosePayment) && (
            <RecoveryCode key={premium.code} code={premium.code} />
          )}
          {premium.earlierCodes.map((held) => (
            <EarlierCode key={held.code} held={held} />
          ))}
          {canBuy && (planOffers ? <Checkout planOffers={planOffers} premium={premium} /> : <UnpricedPlans />)}
          {!premium.active && (
            <Button
              label={t('Already paid? Use your recovery code')}
              look="plain"
              onPress={() => navigation.navigate('Restore')}
            />
          )}
        </>
      )}
    </Screen>
  );
}
