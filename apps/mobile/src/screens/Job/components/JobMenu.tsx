import { useNavigation } from '@react-navigation/native';

import { canMove, formatMoney, type Job, t } from '@parchi/rules';
import { IconButton, useAsk } from '@parchi/widgets';

import { MoreActions } from '../../../components/MoreActions';
import { printJobCard, shareJobCard } from '../../../device/sharing/jobCard';
import { useAction } from '../../../hooks/useAction';
import { useMutation } from '../../../hooks/useMutation';
import { useShop } from '../../../hooks/useShop';
import { useStatusChange } from '../../../sheets/money/useStatusChange';
import { tidyFiles } from '../../../store/intake/photos';
import { recordsApi } from '../../../store/recordsApi';
import { useAppDispatch } from '../../../store/store';

/** The app bar's buttons, with the rare and destructive ones behind ⋮. */
export function JobMenu({ job }: { job: Job }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const shop = useShop();
  const ask = useAsk();
  const changeStatus = useStatusChange();
  const deleteJob = useMutation(recordsApi.endpoints.deleteJob);

  const print = useAction(t('The card was not printed'), () => printJobCard(job, shop));
  const share = useAction(t('The PDF was not shared'), () => shareJobCard(job, shop));
  const cancel = useAction(t('The job was not cancelled'), () => changeStatus(job, 'cancelled'));
  const remove = useAction(t('The job was not deleted'), async () => {
    const text = [
      job.payments.length > 0 &&
        t('Its payments, {amount} after any refunds, will leave the daily money totals.', {
          amount: formatMoney(job.paid),
        }),
      t('Its photos, payments and log go with it, for good. Its number is never used again.'),
    ]
      .filter(Boolean)
      .join('\n\n');
    const question = { title: t('Delete {jobNumber}?', { jobNumber: job.jobNumber }), text, dismiss: t('Keep job') };
    if (!(await ask({ ...question, choices: { delete: t('Delete job') }, destructive: true }))) return;
    await deleteJob({ jobId: job.id });
    navigation.goBack();
    await dispatch(tidyFiles());
  });

  const rare = [
    ...(canMove(job.status, 'cancelled') ? [{ label: t('Cancel job'), run: cancel }] : []),
    { label: t('Delete job'), run: remove },
  ];

  return (
    <>
      <IconButton label={t('Print')} icon="printer-outline" onPress={print} />
      <IconButton label={t('Share PDF')} icon="share-variant-outline" onPress={share} />
      <MoreActions items={rare} />
    </>
  );
}
