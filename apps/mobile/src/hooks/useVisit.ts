import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';

/** Counts arrivals at a drawer's screen, from the drawer or a tile. Coming back from a job is not one. */
export function useVisit() {
  const { key, params } = useRoute();
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const [seen, setSeen] = useState({ isCurrent, params, visit: 0 });
  if (seen.isCurrent === isCurrent && seen.params === params) return seen.visit;
  const visit = seen.visit + Number(isCurrent);
  setSeen({ isCurrent, params, visit });
  return visit;
}

/** State that belongs to one visit, and is `initial` again at the next. */
export function useVisitState<Value>(visit: number, initial: Value) {
  const [chosen, setChosen] = useState({ visit, value: initial });
  return [chosen.visit === visit ? chosen.value : initial, (value: Value) => setChosen({ visit, value })] as const;
}
