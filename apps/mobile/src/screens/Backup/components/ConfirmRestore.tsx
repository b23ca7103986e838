import { defineForm, formatJobNumber, lastNumberParser, t } from '@parchi/rules';
import { Button, Field, LabelledValue, Notice, Sheet } from '@parchi/widgets';

import { useForm } from '../../../hooks/useForm';
import { useShopIfSetUp } from '../../../hooks/useShop';
import type { Manifest } from '../../../store/restore';

export function ConfirmRestore({ manifest, close }: { manifest: Manifest; close: (lastSeqGiven?: number) => void }) {
  const { shopName, jobCount, photoCount, jobPrefix, nextJobSeq } = manifest;
  const present = useShopIfSetUp();
  const form = useForm(defineForm({ last: lastNumberParser(nextJobSeq - 1) }), { last: '' });

  function confirm() {
    const values = form.submit();
    if (values) close(values.last);
  }

  return (
    <Sheet
      title={t('Restore this backup?')}
      holdsInput
      onClose={() => close()}
      footer={
        <Button
          label={t('Replace and restore')}
          look="filled"
          tone={present ? 'danger' : 'primary'}
          onPress={confirm}
        />
      }
    >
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
      {present && (
        <Notice tone="warning" text={t('Every job, photo and setting now on this phone will be replaced.')} />
      )}
    </Sheet>
  );
}
