import { formatDateTime, formatDay, isLate, isUnfinished, type Job, lastChangeOf, listItems, t } from '@parchi/rules';
import { Button, Card, HStack, Notice, Text, usePresent } from '@parchi/widgets';

import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { usePromisedDaySheet } from '../../../sheets/register/usePromisedDaySheet';

import { LockOnJob } from './LockOnJob';
import { PrivateNoteSheet } from './PrivateNoteSheet';
import { RegisterRow } from './RegisterRow';

/** The promised day, the items, the lock and the private note. Those that a job lacks take one line between them. */
export function RegisterPanel({ job }: { job: Job }) {
  const present = usePresent();
  const askDay = usePromisedDaySheet();
  const movePromise = useAction(t('The promised day was not changed'), () => askDay(job));
  const editNote = () => present((close) => <PrivateNoteSheet job={job} close={close} />);
  const now = useNow();
  const { promisedDay, leftItems, privateNote } = job;
  const canPromise = isUnfinished(job.status);
  const itemsChangedAt = lastChangeOf(job.log, 'items');

  return (
    <Card>
      {promisedDay !== null && (
        <RegisterRow
          icon="calendar-clock-outline"
          label={t('Promised day')}
          action={canPromise && <Button look="plain" label={t('Move day')} onPress={movePromise} />}
        >
          <HStack>
            <Text>{formatDay(promisedDay)}</Text>
            {isLate(job, now) && (
              <Text kind="label" tone="danger">
                {t('Late')}
              </Text>
            )}
          </HStack>
        </RegisterRow>
      )}
      {leftItems.length > 0 && (
        <RegisterRow icon="bag-personal-outline" label={t('Left with the device')}>
          <Text>{listItems(leftItems)}</Text>
        </RegisterRow>
      )}
      {itemsChangedAt !== undefined && (
        <Notice
          tone="warning"
          icon="pencil-outline"
          text={t('The items changed after intake, on {date}.', { date: formatDateTime(itemsChangedAt) })}
        />
      )}
      <LockOnJob job={job} />
      {privateNote !== '' && (
        <RegisterRow
          icon="note-text-outline"
          label={t('Private note')}
          action={<Button look="plain" label={t('Edit note')} onPress={editNote} />}
        >
          <Text selectable>{privateNote}</Text>
        </RegisterRow>
      )}
      {(privateNote === '' || (canPromise && promisedDay === null)) && (
        <HStack>
          {canPromise && promisedDay === null && (
            <Button look="plain" icon="plus" label={t('Promised day')} onPress={movePromise} />
          )}
          {privateNote === '' && <Button look="plain" icon="plus" label={t('Private note')} onPress={editNote} />}
        </HStack>
      )}
    </Card>
  );
}
