import { daysAfter, deviceHasLeft, formatDay, isUnfinished, lastMidnight, t } from '@parchi/rules';
import { Chip, ChipGroup, Heading } from '@parchi/widgets';

import { useAction } from '../../../hooks/useAction';
import { PromisedDayChips } from '../../../sheets/register/PromisedDayChips';
import { useDayPicker } from '../../../sheets/register/useDayPicker';
import { useLockSheet } from '../../../sheets/register/useLockSheet';
import { loadLock } from '../../../store/locks';
import { useAppDispatch } from '../../../store/store';
import { DraftField } from '../components/DraftField';
import { useDraft, useIntake } from '../draftContext';
import { useCorrectedJob } from '../FromRecords';

function LockChip() {
  const { change } = useIntake();
  const dispatch = useAppDispatch();
  const askLock = useLockSheet();
  const { jobId, lock } = useDraft(({ jobId, lock }) => ({ jobId, lock }));

  const edit = useAction(t('The lock could not be opened'), async () => {
    const entered = await askLock(lock === 'kept' ? await dispatch(loadLock(jobId)) : lock);
    if (entered !== undefined) change({ lock: entered });
  });
  return <Chip label={t('Lock')} icon={lock ? 'lock-check' : 'lock-outline'} chosen={lock !== null} onPress={edit} />;
}

function IntakeDayChip() {
  const { change } = useIntake();
  const pickDay = useDayPicker();
  const takenInOn = useDraft((draft) => draft.takenInOn);

  async function pick() {
    const today = lastMidnight(Date.now());
    const day = await pickDay({ label: t('Day of intake'), day: takenInOn ?? daysAfter(today, -1), latest: today });
    if (day !== undefined) change({ takenInOn: day === today ? null : day });
  }
  const label = takenInOn === null ? t('Taken in earlier') : t('Taken in {date}', { date: formatDay(takenInOn) });
  return <Chip label={label} icon="history" chosen={takenInOn !== null} onPress={pick} />;
}

function PromisedDay() {
  const { change } = useIntake();
  const promisedDay = useDraft((draft) => draft.promisedDay);
  return (
    <>
      <Heading>{t('Promised day')}</Heading>
      <PromisedDayChips value={promisedDay} onChange={(day) => change({ promisedDay: day })} />
    </>
  );
}

/** What a counter may also write down. It all stands below the fields that every intake fills. */
export function Extras() {
  const job = useCorrectedJob();
  return (
    <>
      {(!job || isUnfinished(job.status)) && <PromisedDay />}
      <Heading>{t('Only for the shop')}</Heading>
      <ChipGroup label={t('Only for the shop')}>
        {!(job && deviceHasLeft(job)) && <LockChip />}
        <IntakeDayChip />
      </ChipGroup>
      <DraftField
        name="privateNote"
        multiline
        hint={t('A tray, a part’s cost, an old number. Never printed or sent.')}
      />
    </>
  );
}
