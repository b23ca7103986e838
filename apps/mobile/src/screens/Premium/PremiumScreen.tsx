import { useEffect, useState } from 'react';

import { t } from '@parchi/rules';
import { Button } from '@parchi/widgets';

import { RecoveryCode } from '../../components/RecoveryCode';
import { Screen } from '../../components/Screen';
import { useServerTask } from '../../hooks/useServerTask';
import type { ScreenProps } from '../../navigation/routes';
import { loadPlanOffers, type PlanOffers } from '../../store/premium';
import { recordsApi } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';

import { Checkout } from './components/Checkout';
import { PlanStatus } from './components/PlanStatus';
import { Purchases } from './components/Purchases';
import { UnpricedPlans } from './components/UnpricedPlans';

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>) {
  const dispatch = useAppDispatch();
  const { data: premium } = recordsApi.usePremiumQuery();
  const [planOffers, setPlanOffers] = useState<PlanOffers>();
  const canBuy = premium !== undefined && premium.grant?.plan !== 'lifetime';
  const [newest] = premium?.purchases ?? [];

  useServerTask('prices');
  useEffect(() => {
    if (canBuy) void dispatch(loadPlanOffers()).then(setPlanOffers);
  }, [canBuy, dispatch]);

  return (
    <Screen title={t('Premium')} contentKey={newest?.txnId}>
      {premium && (
        <>
          <PlanStatus premium={premium} />
          <Purchases purchases={premium.purchases} sandbox={planOffers?.sandbox ?? false} />
          {premium.code && (premium.grant || newest) && <RecoveryCode code={premium.code} />}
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
