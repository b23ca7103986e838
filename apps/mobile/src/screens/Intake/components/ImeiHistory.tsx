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
} from '@parchi/rules';
import { Notice, Chip, ChipGroup } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { useDraft, useIntake } from '../draftContext';

/** Dell’s service tags have seven characters. */
const SHORTEST_SERIAL = 7;

function describe(job: Job) {
  const faults = listFaults(job.checklist);
  const headline = isOpen(job.status)
    ? `This device is still open as ${job.jobNumber} (${STAGE_LABELS[job.status]}).`
    : `This device was here as ${job.jobNumber}.`;
  return `${headline}\n${formatDate(job.createdAt)}: ${job.problem}${faults ? `\nFaults then: ${faults}` : ''}`;
}

/** What the shop's own records say about the typed IMEI. */
export function ImeiHistory() {
  const { change } = useIntake();
  const { imei, exceptJobId } = useDraft((draft) => ({
    imei: parseImei(draft.imei).value ?? '',
    exceptJobId: draft.jobId,
  }));
  const { currentData: history } = recordsApi.useImeiHistoryQuery(
    imei.length >= SHORTEST_SERIAL ? { imei, exceptJobId } : skipToken,
  );
  const sameType = history?.sameType;
  const isChosen = useDraft((draft) => !sameType || deviceKey(sameType) === deviceKey(draftFields(draft)));

  return (
    <>
      {sameType && !isChosen && (
        <ChipGroup label="From an earlier job">
          <Chip icon="history" label={`Use ${deviceName(sameType)}`} onPress={() => change(sameType)} />
        </ChipGroup>
      )}
      {history?.jobs.map((job) => (
        <Notice key={job.id} tone={isOpen(job.status) ? 'warning' : 'info'} text={describe(job)} />
      ))}
    </>
  );
}
