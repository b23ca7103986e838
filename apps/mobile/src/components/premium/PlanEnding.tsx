import { useNavigation } from '@react-navigation/native';

import { formatDate, t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

import { recordsApi } from '../../store/recordsApi';

/** The last week's warning for a plan that does not renew. `linked` adds the way to the plans. */
export function PlanEnding({ linked }: { linked?: boolean }) {
  const navigation = useNavigation();
  const { data: premium } = recordsApi.usePremiumQuery();
  const end = premium?.endsSoon && premium.grant?.validUntil;
  if (!end) return null;
  return (
    <Notice tone="warning" text={t('Premium ends on {end} and does not renew by itself.', { end: formatDate(end) })}>
      {linked && <Button look="plain" label={t('Renew')} onPress={() => navigation.navigate('Premium')} />}
    </Notice>
  );
}
