import { skipToken } from '@reduxjs/toolkit/query';

import {
  deviceKey,
  deviceName,
  draftFields,
  formatDate,
  isOpen,
  type Job,
  listFaults,
  parseImei,
  STAGE_LABELS,
  t,
} from '@parchi/rules';
import { Chip, ChipGroup, Notice } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { useDraft, useIntake } from '../draftContext';

/** Dell’s service tags have seven characters. */
const SHORTEST_SERIAL = 7;

function describe(job: Job) {
  const faults = listFaults(job.checklist);
  const headline = isOpen(job.status)
    ? t('This device is still open as {jobNumber} ({status}).', {
        jobNumber: job.jobNumber,
        status: STAGE_LABELS[job.status],
      })
    : t('This device was here as {jobNumber}.', { jobNumber: job.jobNumber });
  return `${headline}\n${formatDate(job.createdAt)}: ${job.problem}${faults && `\n${t('Faults then: {faults}', { faults })}`}`;
}

/** What the shop's own records say about the typed IMEI. */
export function ImeiHistory() {
  const { change } = useIntake();
  const { imei, exceptJobId } = useDraft((draft) => ({
    imei: parseImei(draft.imei).value ?? '',
    exceptJobId: draft.jobId,
  }));
  const { currentData: history } = recordsApi.useImeiHistoryQuery(
    imei.length >= SHORTEST_SERIAL ? { imeis: [imei], exceptJobId } : skipToken,
  );
  const sameType = history?.sameType;
  const isChosen = useDraft((draft) => !sameType || deviceKey(sameType) === deviceKey(draftFields(draft)));

  return (
    <>
      {sameType && !isChosen && (
        <ChipGroup label={t('From an earlier job')}>
          <Chip
            icon="history"
            label={t('Use {device}', { device: deviceName(sameType) })}
            onPress={() => change(sameType)}
          />
        </ChipGroup>
      )}
      {history?.jobs.map((job) => (
        <Notice key={job.id} tone={isOpen(job.status) ? 'warning' : 'info'} text={describe(job)} />
      ))}
    </>
  );
}
