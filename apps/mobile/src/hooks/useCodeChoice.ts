import type { HeldCode, Premium, Standing } from '@parchi/records';
import { t } from '@parchi/rules';
import { useAsk } from '@parchi/widgets';

import { describePlan, endOfCode } from '../components/premium/planWords';
import { switchToCode } from '../store/premium/recoveryCode';
import { FRESH, recordsApi } from '../store/recordsApi';
import { useAppDispatch } from '../store/store';

function questionAbout(own: HeldCode & Pick<Premium, 'hasLoosePayment'>, other: HeldCode) {
  const [ownEnd, otherEnd] = [endOfCode(own.code), endOfCode(other.code)];
  const keep = t('Keep code …{end}', { end: ownEnd });
  const use = t('Change to code …{end}', { end: otherEnd });
  const paragraphs = [
    t('This phone’s code, …{end}: {plan}', { end: ownEnd, plan: describePlan(own) }),
    t('The other code, …{end}: {plan}', { end: otherEnd, plan: describePlan(other) }),
    own.active
      ? t('Keep …{end} unless you are sure: the time paid on it does not move to another code.', { end: ownEnd })
      : t('Change to …{end} if it is your shop’s own code.', { end: otherEnd }),
    own.hasLoosePayment && t('The payment that you began on this phone moves with the change.'),
    t(
      'Premium and new backups follow the code that you choose, so keep that one written down. You can change back under Premium.',
    ),
  ];
  return {
    title: t('Change this phone’s recovery code?'),
    text: paragraphs.filter(Boolean).join('\n\n'),
    choices: own.active ? { keep, use } : { use, keep },
    dismiss: t('Not now'),
  };
}

/** Makes a code this phone's, and asks first if the phone has one to lose. Gives whether the code is now in use. */
export function useCodeChoice() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  return async (wanted: Required<Standing>) => {
    const { code, ...own } = await dispatch(recordsApi.endpoints.premium.initiate(undefined, FRESH)).unwrap();
    if (code === wanted.code) return true;
    if (code && (own.grant || own.hasLoosePayment)) {
      const answer = await ask(questionAbout({ ...own, code }, { ...wanted, active: wanted.premium }));
      if (answer !== 'use') return false;
    }
    await dispatch(switchToCode(wanted));
    return true;
  };
}
