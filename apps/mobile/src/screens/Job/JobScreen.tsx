import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Job, offeredMessage, STAGE_LABELS, t } from '@parchi/rules';
import { Button, Deferred, HStack, Notice } from '@parchi/widgets';

import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { useMessageSheet } from '../../sheets/message/useMessageSheet';
import { usePaymentSheet } from '../../sheets/money/PaymentSheet';
import { recordsApi } from '../../store/recordsApi';

import { ConditionPanel } from './components/ConditionPanel';
import { DevicePanel } from './components/DevicePanel';
import { HistoryPanel } from './components/HistoryPanel';
import { JobMenu } from './components/JobMenu';
import { MoneyPanel } from './components/MoneyPanel';
import { RegisterPanel } from './components/RegisterPanel';
import { StatusPanel } from './components/StatusPanel';
import { Totals } from './components/Totals';

const LARGE_TEXT = 1.5;

const JobDetail = memo(function JobDetail({ job }: { job: Job }) {
  const openMessage = useMessageSheet();
  const openPayment = usePaymentSheet();
  const offered = offeredMessage(job, useNow());
  const offer = offered && (
    <Notice
      tone="good"
      icon={job.noWhatsApp ? 'message-text-outline' : 'whatsapp'}
      text={t('Tell the customer: {status}', { status: STAGE_LABELS[offered] })}
    >
      <Button look="plain" label={t('Preview message')} onPress={() => openMessage(job.id, offered)} />
    </Notice>
  );
  // With large text, pinned parts would leave no room for the job itself.
  const pins = useWindowDimensions().fontScale < LARGE_TEXT;

  return (
    <Screen
      title={job.jobNumber}
      actions={<JobMenu job={job} />}
      pinned={pins && offer}
      footer={
        <>
          {pins && <Totals amounts={job} />}
          <HStack>
            <Button label={t('Add payment')} grow onPress={() => openPayment(job)} />
            <Button label={t('WhatsApp update')} look="filled" grow onPress={() => openMessage(job.id)} />
          </HStack>
        </>
      }
    >
      {!pins && offer}
      {!pins && <Totals amounts={job} />}
      <StatusPanel job={job} />
      <DevicePanel job={job} />
      <RegisterPanel job={job} />
      <Deferred>
        <ConditionPanel job={job} />
        <MoneyPanel job={job} />
        <HistoryPanel log={job.log} />
      </Deferred>
    </Screen>
  );
});

export function JobScreen({ route }: ScreenProps<'Job'>) {
  const query = recordsApi.useJobQuery(route.params.jobId);
  if (query.currentData && !query.error) {
    return (
      <ActionSheetProvider>
        <JobDetail job={query.currentData} />
      </ActionSheetProvider>
    );
  }
  return (
    <Screen title={t('Job')}>
      <Loaded query={{ ...query, data: undefined }} />
    </Screen>
  );
}
