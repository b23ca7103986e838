import { useEffect, useState } from 'react';

import { Action } from '@parchi/widgets';

import { RecoveryCode } from '../../components/RecoveryCode';
import { Screen } from '../../components/Screen';
import { useErrand } from '../../hooks/useErrand';
import type { ScreenProps } from '../../navigation/routes';
import { loadShelf, type Shelf } from '../../store/premium';
import { recordsApi } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';

import { Checkout } from './components/Checkout';
import { PlanStatus } from './components/PlanStatus';
import { Purchases } from './components/Purchases';
import { UnpricedPlans } from './components/UnpricedPlans';

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>) {
  const dispatch = useAppDispatch();
  const { data: premium } = recordsApi.usePremiumQuery();
  const [shelf, setShelf] = useState<Shelf>();
  const canBuy = premium !== undefined && premium.grant?.plan !== 'lifetime';
  const [newest] = premium?.purchases ?? [];

  useErrand('prices');
  useEffect(() => {
    if (canBuy) void dispatch(loadShelf()).then(setShelf);
  }, [canBuy, dispatch]);

  return (
    <Screen title="Premium" contentKey={newest?.txnId}>
      {premium && (
        <>
          <PlanStatus premium={premium} />
          <Purchases purchases={premium.purchases} sandbox={shelf?.sandbox ?? false} />
          {premium.code && (premium.grant || newest) && <RecoveryCode code={premium.code} />}
          {canBuy && (shelf ? <Checkout shelf={shelf} premium={premium} /> : <UnpricedPlans />)}
          {!premium.active && (
            <Action
              label="Already paid? Use your recovery code"
              look="plain"
              onPress={() => navigation.navigate('Restore')}
            />
          )}
        </>
      )}
    </Screen>
  );
}
