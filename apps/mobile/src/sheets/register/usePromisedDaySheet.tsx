import { formatDay, type Instant, type JobSummary, t } from '@parchi/rules';
import { Button, Sheet, Text, usePresent } from '@parchi/widgets';

import { useMutation } from '../../hooks/useMutation';
import { recordsApi } from '../../store/recordsApi';

import { PromisedDayChips } from './PromisedDayChips';

/** Asks for a job's promised day and stores it. Gives true once it is moved. */
export function usePromisedDaySheet() {
  const present = usePresent();
  const amendJob = useMutation(recordsApi.endpoints.amendJob);

  return async ({ id: jobId, promisedDay: was }: Pick<JobSummary, 'id' | 'promisedDay'>) => {
    const promisedDay = await present<Instant | null>((close) => (
      <Sheet
        title={t('Promised day')}
        onClose={() => close()}
        footer={was !== null && <Button label={t('No promised day')} onPress={() => close(null)} />}
      >
        {was !== null && <Text>{t('Promised for {day}', { day: formatDay(was) })}</Text>}
        <PromisedDayChips value={null} onChange={close} />
      </Sheet>
    ));
    if (promisedDay === undefined || promisedDay === was) return false;
    await amendJob({ jobId, changes: { promisedDay } });
    return true;
  };
}
