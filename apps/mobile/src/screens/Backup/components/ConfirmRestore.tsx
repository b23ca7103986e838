import { defineForm, formatJobNumber, lastNumberParser, t } from '@parchi/rules';
import { Field, LabelledValue, Notice } from '@parchi/widgets';

import { FormSheet } from '../../../components/FormSheet';
import { useForm } from '../../../hooks/useForm';
import { useShopIfSetUp } from '../../../hooks/useShop';
import type { RestorePreview } from '../../../store/backup/restore';

export function ConfirmRestore({
  preview,
  close,
}: {
  preview: RestorePreview;
  close: (lastSeqGiven?: number) => void;
}) {
  const { shopName, jobCount, photoCount, jobPrefix, nextJobSeq } = preview.manifest;
  const { jobsLost } = preview;
  const present = useShopIfSetUp();
  const form = useForm(defineForm({ last: lastNumberParser(nextJobSeq - 1) }), { last: '' });

  function confirm() {
    const values = form.submit();
    if (values) close(values.last);
  }

  return (
    <FormSheet
      title={t('Restore this backup?')}
      form={form}
      submit={{ label: t('Replace and restore'), tone: present ? 'danger' : 'primary', onPress: confirm }}
      close={close}
    >
      {jobsLost > 0 && (
        <Notice
          tone="danger"
          text={t(
            '{jobsLost, plural, one {# job on this phone is} other {# jobs on this phone are}} not in this backup, and will be lost.',
            { jobsLost },
          )}
        />
      )}
      {present && (
        <Notice tone="warning" text={t('Every job, photo and setting now on this phone will be replaced.')} />
      )}
      <LabelledValue label={t('Shop')} value={shopName} />
      <LabelledValue label={t('Jobs')} value={String(jobCount)} />
      <LabelledValue label={t('Photos')} value={String(photoCount)} />
      <LabelledValue
        label={t('Last job number')}
        value={nextJobSeq > 1 ? formatJobNumber(jobPrefix, nextJobSeq - 1) : t('None')}
      />
      <Field
        label={t('Last number given out since')}
        hint={t(
          'If you made job cards after this backup, type the highest number, so that none is used twice. If unsure, go higher.',
        )}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('last')}
      />
    </FormSheet>
  );
}
