import { defineForm, formatJobNumber, lastNumberReader } from '@parchi/rules';
import { Action, Fact, Field, Notice, Sheet } from '@parchi/widgets';

import { useShopIfSetUp } from '../../../hooks/useShop';
import { useTypedForm } from '../../../hooks/useTypedForm';
import type { Manifest } from '../../../store/restore';

export function ConfirmRestore({ manifest, close }: { manifest: Manifest; close: (lastSeqGiven?: number) => void }) {
  const { shopName, jobCount, photoCount, jobPrefix, nextJobSeq } = manifest;
  const present = useShopIfSetUp();
  const form = useTypedForm(defineForm({ last: lastNumberReader(nextJobSeq - 1) }), { last: '' });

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
        <Action label="Replace and restore" look="filled" tone={present ? 'danger' : 'primary'} onPress={confirm} />
      }
    >
      <Fact label="Shop" value={shopName} />
      <Fact label="Jobs" value={String(jobCount)} />
      <Fact label="Photos" value={String(photoCount)} />
      <Fact label="Last job number" value={nextJobSeq > 1 ? formatJobNumber(jobPrefix, nextJobSeq - 1) : 'None'} />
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
