import { useMemo } from 'react';

import { hasProblem, problemChips, toggleProblem } from '@parchi/rules';
import { Pill, Pills } from '@parchi/widgets';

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
    <Pills label="Common faults">
      {chips.map((chip) => (
        <Pill key={chip} label={chip} chosen={chosen.includes(chip)} onPress={() => toggle(chip)} />
      ))}
    </Pills>
  );
}
