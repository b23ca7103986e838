import { formatRecoveryCode } from '@parchi/backend';
import type { HeldCode } from '@parchi/records';
import { t } from '@parchi/rules';
import { Button, Card, HStack, Text, useAsk } from '@parchi/widgets';

import { describePlan, endOfCode } from '../../../components/premium/planWords';
import { useAction } from '../../../hooks/useAction';
import { useCodeChoice } from '../../../hooks/useCodeChoice';
import { forgetCode } from '../../../store/premium/recoveryCode';
import { useAppDispatch } from '../../../store/store';

/** A code that this phone used before, and the way back to it. */
export function EarlierCode({ held }: { held: HeldCode }) {
  const dispatch = useAppDispatch();
  const [ask, chooseCode] = [useAsk(), useCodeChoice()];
  const goBack = useAction(t('The code was not changed'), () => chooseCode({ ...held, premium: held.active }));
  const forget = useAction(t('The code was not forgotten'), async () => {
    const agreed = await ask({
      title: t('Forget this code?'),
      text: t('Its plan and backups can then be reached only by typing it: {code}', {
        code: formatRecoveryCode(held.code),
      }),
      choices: { forget: t('Forget it') },
      destructive: true,
      dismiss: t('Keep it'),
    });
    if (agreed) await dispatch(forgetCode(held.code));
  });

  return (
    <Card title={t('Earlier code …{end}', { end: endOfCode(held.code) })}>
      <Text>{describePlan(held)}</Text>
      {held.grant?.renews && (
        <Text kind="caption" tone="secondary">
          {t('AutoPay is still on for this code. If it is yours and you no longer need it, cancel it in your UPI app.')}
        </Text>
      )}
      <HStack spread>
        <Button label={t('Change back')} onPress={goBack} />
        {held.grant && <Button label={t('Forget')} look="plain" onPress={forget} />}
      </HStack>
    </Card>
  );
}
