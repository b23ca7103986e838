import { useNavigation } from '@react-navigation/native';

import { type DraftChanges, draftFields, t } from '@parchi/rules';
import { useAsk } from '@parchi/widgets';

import { begunDraft } from '../store/intake/drafts';
import { beginFor, closeDraft } from '../store/intake/intake';
import { ONCE, recordsApi } from '../store/recordsApi';
import { useAppStore } from '../store/store';

import { useAction } from './useAction';

/** Opens the intake, or the paywall once the free job cards are used. With a customer, it opens on the Device step. */
export function useNewJob() {
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  const ask = useAsk();

  return useAction(t('A new job could not be started'), async (customer?: DraftChanges) => {
    const left = await dispatch(recordsApi.endpoints.jobsLeft.initiate(undefined, ONCE)).unwrap();
    if (left === 0) return navigation.navigate('Premium');

    // The next customer must not inherit the last one's device and advance.
    const draft = begunDraft(getState());
    if (draft) {
      const { name, phone } = draftFields(draft);
      const answer = await ask({
        title: t('An intake is unfinished'),
        text: [name, phone].filter(Boolean).join(', '),
        choices: { resume: t('Continue it'), discard: t('Discard it and start anew') },
        dismiss: t('Not now'),
      });
      if (!answer) return;
      if (answer === 'resume') return navigation.navigate('NewJob');
      void dispatch(closeDraft('fresh'));
    }
    if (customer) await dispatch(beginFor(customer));
    navigation.navigate('NewJob');
  });
}
