import { chooseWarranty, dropWarranty, type Instant, isUnderWarranty, type PastJob, t } from '@parchi/rules';
import { Chip, ChipGroup } from '@parchi/widgets';

import { useDraft, useIntake } from '../draftContext';

/** One tap takes the device in at no charge, and another takes that back. Edit intake can only undo the link. */
export function WarrantyReturn({ earlier, now }: { earlier: PastJob[]; now: Instant }) {
  const { kind, change, current } = useIntake();
  const linked = useDraft(({ warrantyOf }) => warrantyOf);
  const covering = kind === 'fresh' ? earlier.find((job) => isUnderWarranty(job, now)) : undefined;
  const jobNumber = linked || covering?.jobNumber;
  if (!jobNumber) return null;
  return (
    <ChipGroup label={t('Warranty')}>
      <Chip
        icon="shield-check-outline"
        label={t('Warranty return of {jobNumber}', { jobNumber })}
        chosen={linked !== ''}
        onPress={() => change(covering && !linked ? chooseWarranty(current(), covering) : dropWarranty(current()))}
      />
    </ChipGroup>
  );
}
