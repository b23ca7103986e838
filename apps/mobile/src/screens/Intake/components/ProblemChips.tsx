import { useMemo } from 'react';

import { hasProblem, problemChips, t, toggleProblem } from '@parchi/rules';
import { Chip, ChipGroup } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { useAppStore } from '../../../store/store';
import { useDraft, useIntake } from '../draftContext';

export function ProblemChips() {
  const { change, select } = useIntake();
  const store = useAppStore();
  const { data: frequent } = recordsApi.useFrequentProblemsQuery();
  const chips = useMemo(() => problemChips(frequent ?? []), [frequent]);
  const chosen = useDraft(({ problem }) => chips.filter((chip) => hasProblem(problem, chip)));
  const toggle = (chip: string) => change({ problem: toggleProblem(select(store.getState()).problem, chip) });

  return (
    <ChipGroup label={t('Common faults')}>
      {chips.map((chip) => (
        <Chip key={chip} label={chip} chosen={chosen.includes(chip)} onPress={() => toggle(chip)} />
      ))}
    </ChipGroup>
  );
}
