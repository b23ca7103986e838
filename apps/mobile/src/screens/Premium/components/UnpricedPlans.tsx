import { PAID_PLANS } from '@parchi/backend';
import { LabelledValue, Card } from '@parchi/widgets';

import { ServerTaskStatus } from '../../../components/ServerTaskStatus';
import { PLAN_NAMES } from '../plans';

const SPANS = { monthly: 'One month', yearly: 'One year', lifetime: 'For good' };

/** Prices come from the server. Until it gives them, this shows what there is to buy and why it cannot be bought. */
export function UnpricedPlans() {
  return (
    <Card title="Plans">
      {PAID_PLANS.map((plan) => (
        <LabelledValue key={plan} label={PLAN_NAMES[plan]} value={SPANS[plan]} />
      ))}
      <ServerTaskStatus name="prices" />
    </Card>
  );
}
