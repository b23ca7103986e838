import { useNavigation } from '@react-navigation/native';

import { formatDateTime, t } from '@parchi/rules';
import { useAsk } from '@parchi/widgets';

import { backUp } from '../../store/backup/backup';
import type { BackupQuestion, BackupRequest } from '../../store/backup/backupQuestions';
import { useAppDispatch } from '../../store/store';

function otherPhoneText({ backup, jobsThere, jobsHere }: BackupQuestion & { about: 'otherPhone' }) {
  const date = formatDateTime(backup.createdAt);
  return [
    jobsThere === null
      ? t('The backup of {date} shows its jobs only with its own passphrase.', { date })
      : t('The backup of {date} has {jobsThere, plural, one {# job} other {# jobs}}.', { date, jobsThere }),
    t('This phone has {jobsHere, plural, one {# job} other {# jobs}}.', { jobsHere }),
    t('If you back up this phone instead, that backup can be restored for 30 more days.'),
  ].join(' ');
}

/** Backs up, and puts to the operator whatever must be answered first. */
export function useBackUp() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const ask = useAsk();

  async function answer(question: BackupQuestion): Promise<BackupRequest | undefined> {
    if (question.about === 'otherPassphrase') {
      const answered = await ask({
        title: t('Change the passphrase?'),
        text: t('Your last backup has another passphrase. It and the earlier ones will still need that one.'),
        choices: { retype: t('Type it again'), change: t('Use the new one') },
        dismiss: t('Not now'),
      });
      return answered === 'change' ? { newPassphrase: true } : undefined;
    }
    const choice = await ask({
      title: t('The server has a backup that is not on this phone'),
      text: otherPhoneText(question),
      choices: { restore: t('Restore it'), replace: t('Back up this phone instead') },
      dismiss: t('Not now'),
    });
    if (choice === 'restore') navigation.navigate('Restore', { own: true });
    return choice === 'replace' ? { replacing: question.backup.id } : undefined;
  }

  return async function start(request: BackupRequest = {}): Promise<void> {
    const question = await dispatch(backUp(request));
    const agreed = question && (await answer(question));
    if (agreed) await start({ ...request, ...agreed });
  };
}
