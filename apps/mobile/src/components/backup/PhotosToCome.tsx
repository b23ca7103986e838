import { reworded, t } from '@parchi/rules';
import { Notice } from '@parchi/widgets';

import { backupApi } from '../../store/backup/backupApi';
import { useAppSelector } from '../../store/store';

/** How many of a restore's photos have yet to arrive, and what holds them up. */
export function PhotosToCome() {
  const count = backupApi.useAbsentPhotosQuery().data?.coming;
  const holdUp = useAppSelector(({ serverTasks: { photos } }) => photos?.phase !== 'working' && photos?.message);
  if (!count) return null;
  const text = t('{count, plural, one {# photo is} other {# photos are}} still to come from the backup.', { count });
  return (
    <Notice
      tone={holdUp ? 'warning' : 'info'}
      icon="cloud-download-outline"
      text={holdUp ? `${text} ${reworded(holdUp)}` : text}
    />
  );
}
