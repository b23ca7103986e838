import { PAID_PLANS } from '@parchi/backend';
import { msg, t, translated } from '@parchi/rules';
import { Card, LabelledValue } from '@parchi/widgets';

import { PLAN_NAMES } from '../../../components/premium/planWords';
import { ServerTaskStatus } from '../../../components/ServerTaskStatus';

const SPANS = translated({ monthly: msg('One month'), yearly: msg('One year'), lifetime: msg('For good') });

/** Prices come from the server. Until it gives them, this shows what there is to buy and why it cannot be bought. */
export function UnpricedPlans() {
  return (
    <Card title={t('Plans')}>
      {PAID_PLANS.map((plan) => (
        <LabelledValue key={plan} label={PLAN_NAMES[plan]} value={SPANS[plan]} />
      ))}
      <ServerTaskStatus name="prices" />
    </Card>
  );
}
