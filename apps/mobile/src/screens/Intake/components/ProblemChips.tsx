import { useMemo } from 'react';

import { deviceKindOf, problemChips, problemKey, problemKeys, t, tapProblem } from '@parchi/rules';
import { Chip, ChipGroup } from '@parchi/widgets';

import { useDraft } from '../draftContext';
import { useUsual } from '../FromRecords';
import { useDraftRule } from '../useChecklist';

interface Props {
  rows?: number;
  /** Called after a chip is turned on. */
  onChosen?: () => void;
}

export function ProblemChips({ rows, onChosen }: Props) {
  const apply = useDraftRule();
  const kind = useDraft(deviceKindOf);
  const frequent = useUsual().problems;
  const chips = useMemo(
    () => problemChips(frequent, kind).map((label) => ({ label, key: problemKey(label) })),
    [frequent, kind],
  );
  const chosen = useDraft(({ problem }) =>
    problemKeys(problem).filter((key) => chips.some((chip) => chip.key === key)),
  );

  function tap({ label, key }: (typeof chips)[number]) {
    apply((draft) => tapProblem(draft, label));
    if (!chosen.includes(key)) onChosen?.();
  }

  return (
    <ChipGroup label={t('Common faults')} rows={rows}>
      {chips.map((chip) => (
        <Chip key={chip.key} label={chip.label} chosen={chosen.includes(chip.key)} onPress={() => tap(chip)} />
      ))}
    </ChipGroup>
  );
}
