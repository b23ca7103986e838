import { defineForm, formatJobNumber, lastNumberParser } from '@parchi/rules';
import { Button, LabelledValue, Field, Notice, Sheet } from '@parchi/widgets';

import { useShopIfSetUp } from '../../../hooks/useShop';
import { useTypedForm } from '../../../hooks/useTypedForm';
import type { Manifest } from '../../../store/restore';

export function ConfirmRestore({ manifest, close }: { manifest: Manifest; close: (lastSeqGiven?: number) => void }) {
  const { shopName, jobCount, photoCount, jobPrefix, nextJobSeq } = manifest;
  const present = useShopIfSetUp();
  const form = useTypedForm(defineForm({ last: lastNumberParser(nextJobSeq - 1) }), { last: '' });

  function confirm() {
    const values = form.submit();
    if (values) close(values.last);
  }

  return (
    <Sheet
      title="Restore this backup?"
      holdsInput
      onClose={() => close()}
      footer={
        <Button label="Replace and restore" look="filled" tone={present ? 'danger' : 'primary'} onPress={confirm} />
      }
    >
      <LabelledValue label="Shop" value={shopName} />
      <LabelledValue label="Jobs" value={String(jobCount)} />
      <LabelledValue label="Photos" value={String(photoCount)} />
      <LabelledValue
        label="Last job number"
        value={nextJobSeq > 1 ? formatJobNumber(jobPrefix, nextJobSeq - 1) : 'None'}
      />
      <Field
        label="Last number given out since"
        hint="If you made job cards after this backup, type the highest number, so that none is used twice. If unsure, go higher."
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('last')}
      />
      {present && <Notice tone="warning" text="Every job, photo and setting now on this phone will be replaced." />}
    </Sheet>
  );
}
