import { useEffect, useRef, useState } from 'react';

import { t } from '@parchi/rules';
import { Button, Card, Notice, Progress, Text } from '@parchi/widgets';

import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useDataAtRisk } from '../../hooks/useDataAtRisk';
import { exportJobs } from '../../store/exportJobs';
import { useAppDispatch } from '../../store/store';

export function ExportScreen() {
  const dispatch = useAppDispatch();
  const atRisk = useDataAtRisk();
  const [progress, setProgress] = useState<number | 'done' | null>(null);
  const running = useRef<AbortController>(null);
  // Leaving stops it, or a share sheet would open over the next customer's job.
  useEffect(() => () => running.current?.abort(), []);

  const start = useAction(t('The jobs were not exported'), async () => {
    const { signal } = (running.current = new AbortController());
    setProgress(0);
    await dispatch(exportJobs(setProgress, signal)).finally(() => setProgress(null));
    if (!signal.aborted) setProgress('done');
  });

  const footer =
    typeof progress === 'number' ? (
      <>
        <Progress label={t('Exporting')} fraction={progress} />
        <Button label={t('Stop')} onPress={() => running.current?.abort()} />
      </>
    ) : (
      <>
        {progress === 'done' && <Notice tone="good" text={t('The workbook is made. Keep it somewhere safe.')} />}
        <Button label={t('Export jobs')} icon="file-excel-outline" look="filled" onPress={start} />
      </>
    );

  return (
    <Screen title={t('Export')} footer={footer}>
      {atRisk && (
        <Card title={t('This browser may erase your records')} stripe="warning">
          <Text>
            {t('It has refused to keep them for good, and can clear them when space runs low or after long disuse.')}
          </Text>
          <Text>
            {t(
              'Bookmark this page and allow storage if the browser asks. Never use a private window. While this warning stays, export or back up every day.',
            )}
          </Text>
        </Card>
      )}
      <Card title={t('Your records in a spreadsheet')}>
        <Text>
          {t(
            'One Excel workbook (.xlsx) with every job, payment and refund, and your private notes. Locks and photos are left out.',
          )}
        </Text>
        <Text tone="secondary">
          {t(
            'It is not a backup, and Parchi cannot read it back. Without a backup, a lost phone or a cleared browser loses the shop.',
          )}
        </Text>
      </Card>
    </Screen>
  );
}
