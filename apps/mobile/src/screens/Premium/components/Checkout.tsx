import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaidPlan, PayMethod } from '@parchi/backend';
import type { Premium } from '@parchi/records';
import { formatMoney, t } from '@parchi/rules';
import { Button, Heading, space, useAsk } from '@parchi/widgets';

import { Choice } from '../../../components/Choice';
import { PLAN_NAMES } from '../../../components/premium/planWords';
import { ServerTaskStatus } from '../../../components/ServerTaskStatus';
import { useServerTask } from '../../../hooks/useServerTask';
import { checkBeforeSale, type PlanOffers, startPayment } from '../../../store/premium/premium';
import { useAppDispatch } from '../../../store/store';
import { doubtsAbout, termsOf } from '../plans';

export function Checkout({ planOffers: { offers, apps }, premium }: { planOffers: PlanOffers; premium: Premium }) {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const busy = useServerTask('payment');
  const [plan, setPlan] = useState<PaidPlan>('monthly');
  const needsMandate = offers.some((offer) => offer.plan === plan && offer.autoPay);

  async function pay(method: PayMethod) {
    const current = await dispatch(checkBeforeSale());
    if (!current || current.grant?.plan === 'lifetime') return;
    const text = doubtsAbout(current, premium);
    if (
      text &&
      !(await ask({ title: t('Start another payment?'), text, choices: { pay: t('Pay') }, dismiss: t('Not now') }))
    )
      return;
    await dispatch(startPayment(plan, method));
  }

  return (
    <>
      <Heading>{premium.active ? t('Add to the time left') : t('Choose a plan')}</Heading>
      <View role="radiogroup" aria-label={t('Plan')} style={styles.plans}>
        {offers.map((offer) => (
          <Choice
            key={offer.plan}
            title={PLAN_NAMES[offer.plan]}
            figure={formatMoney(offer.price)}
            detail={termsOf(offer)}
            chosen={offer.plan === plan}
            disabled={busy}
            onPress={() => setPlan(offer.plan)}
          />
        ))}
      </View>
      <ServerTaskStatus name="payment" />
      {apps
        .filter((app) => app.takesMandates || !needsMandate)
        .map((app) => (
          <Button
            key={app.id}
            label={t('Pay with {name}', { name: app.name })}
            disabled={busy}
            onPress={() => pay(app)}
          />
        ))}
      <Button label={t('Pay by QR')} icon="qrcode" look="filled" disabled={busy} onPress={() => pay('qr')} />
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: space.s } });
