import { useNavigation } from '@react-navigation/native';

import { t } from '@parchi/rules';
import { Button, Card, Notice, Text } from '@parchi/widgets';

import { describePlan, endOfCode } from '../../../components/premium/planWords';
import { useAction } from '../../../hooks/useAction';
import { useCodeChoice } from '../../../hooks/useCodeChoice';
import { usePremiumSync } from '../../../hooks/usePremiumSync';
import type { FoundCode } from '../../../store/premium/recoveryCode';
import { recordsApi } from '../../../store/recordsApi';

/** What a code that was looked up has paid for, and what to do about it. */
export function CodeStanding({ found }: { found: FoundCode }) {
  const navigation = useNavigation();
  const { data: own } = recordsApi.usePremiumQuery();
  const hasShop = Boolean(recordsApi.useShopQuery().data);
  const chooseCode = useCodeChoice();
  const take = useAction(t('The code was not changed'), () => chooseCode(found));
  usePremiumSync();
  if (!own) return null;

  const inUse = own.code === found.code;
  if (inUse && own.active) return <Notice tone="good" text={t('Premium is active on this phone.')} />;
  const pending = found.pending && !found.premium;
  return (
    <Card title={t('Code …{end}', { end: endOfCode(found.code) })} stripe={found.premium ? 'good' : 'warning'}>
      {found.grant && <Text>{describePlan({ grant: found.grant, active: found.premium })}</Text>}
      {pending && <Text>{t('A payment is pending. Premium starts when the bank confirms it.')}</Text>}
      <Text kind="caption" tone="secondary">
        {inUse ? t('This is the code that this phone uses.') : t('This phone does not use this code yet.')}
      </Text>
      {!inUse && (
        <Button
          label={t('Use this code on this phone')}
          look={found.backups.length > 0 ? 'outlined' : 'filled'}
          onPress={take}
        />
      )}
      {inUse && hasShop && <Button label={t('See plans')} onPress={() => navigation.navigate('Premium')} />}
    </Card>
  );
}
