import { PAID_PLANS } from '@parchi/backend';
import { Fact, Panel } from '@parchi/widgets';

import { ErrandStatus } from '../../../components/ErrandStatus';
import { PLAN_NAMES } from '../plans';

const SPANS = { monthly: 'One month', yearly: 'One year', lifetime: 'For good' };

/** Prices come from the server. Until it gives them, this shows what there is to buy and why it cannot be bought. */
export function UnpricedPlans() {
  return (
    <Panel title="Plans">
      {PAID_PLANS.map((plan) => (
        <Fact key={plan} label={PLAN_NAMES[plan]} value={SPANS[plan]} />
      ))}
      <ErrandStatus name="prices" />
    </Panel>
  );
}
