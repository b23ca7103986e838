import { describeEarlierJob, deviceKey, deviceName, draftFields, isOpen, type PastJob, t } from '@parchi/rules';
import { Chip, ChipGroup, Notice } from '@parchi/widgets';

import { useShortWindow } from '../../../hooks/useShortWindow';
import { useDraft, useIntake } from '../draftContext';
import { useImeiHistory, useJobsOnModel } from '../useEarlierJobs';

import { WarrantyReturn } from './WarrantyReturn';

/** What the shop's own records say of this device: by its IMEI, or else by its owner and model. */
export function EarlierJobs() {
  const { kind, change } = useIntake();
  const { jobs: byImei, sameType } = useImeiHistory();
  const byModel = useJobsOnModel().filter(({ status }) => kind === 'fresh' && status !== 'cancelled');
  const isChosen = useDraft((draft) => !sameType || deviceKey(sameType) === deviceKey(draftFields(draft)));
  const isShort = useShortWindow();
  const isCertain = byImei.length > 0;
  const jobs: PastJob[] = isCertain ? byImei : byModel;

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
      {jobs.slice(0, isCertain && !isShort ? undefined : 1).map((job) => (
        <Notice
          key={job.id}
          tone={isOpen(job.status) ? 'warning' : 'info'}
          icon="history"
          text={describeEarlierJob(job, isCertain)}
        />
      ))}
      <WarrantyReturn earlier={jobs} />
    </>
  );
}
