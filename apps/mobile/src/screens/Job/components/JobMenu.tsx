import { useActionSheet } from '@expo/react-native-action-sheet';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { canMove, type Job } from '@parchi/rules';
import { colors, fonts, IconButton, useAsk } from '@parchi/widgets';

import { printJobCard, shareJobCard } from '../../../device/jobCard';
import { useAction } from '../../../hooks/useAction';
import { useShop } from '../../../hooks/useShop';
import { tidyFiles } from '../../../store/photos';
import { recordsApi } from '../../../store/recordsApi';
import { useAppDispatch } from '../../../store/store';
import { useStatusChange } from '../useStatusChange';

/** The app bar's buttons, with the rare and destructive ones behind ⋮. */
export function JobMenu({ job }: { job: Job }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const shop = useShop();
  const ask = useAsk();
  const changeStatus = useStatusChange();
  const { showActionSheetWithOptions } = useActionSheet();
  const { bottom } = useSafeAreaInsets();
  const [deleteJob] = recordsApi.useDeleteJobMutation();

  const print = useAction('The card was not printed', () => printJobCard(job, shop));
  const share = useAction('The PDF was not shared', () => shareJobCard(job, shop));
  const cancel = useAction('The job was not cancelled', () => changeStatus(job, 'cancelled'));
  const remove = useAction('The job was not deleted', async () => {
    const text = 'Its photos, payments and log go with it, for good. Its number is never used again.';
    const question = { title: `Delete ${job.jobNumber}?`, text, dismiss: 'Keep job' };
    if (!(await ask({ ...question, choices: ['Delete job'], destructive: true }))) return;
    await deleteJob({ jobId: job.id }).unwrap();
    navigation.goBack();
    await dispatch(tidyFiles());
  });

  function showMore() {
    const items = [
      ...(canMove(job.status, 'cancelled') ? [{ label: 'Cancel job', run: cancel }] : []),
      { label: 'Delete job', run: remove },
    ];
    showActionSheetWithOptions(
      {
        options: [...items.map(({ label }) => label), 'Close'],
        cancelButtonIndex: items.length,
        destructiveButtonIndex: items.map((_item, index) => index),
        destructiveColor: colors.danger,
        textStyle: { fontFamily: fonts.regular, color: colors.text },
        containerStyle: { paddingBottom: bottom },
      },
      (index = items.length) => items[index]?.run(),
    );
  }

  return (
    <>
      <IconButton label="Print" icon="printer-outline" onPress={print} />
      <IconButton label="Share PDF" icon="share-variant-outline" onPress={share} />
      <IconButton label="More actions" icon="dots-vertical" onPress={showMore} />
    </>
  );
}
