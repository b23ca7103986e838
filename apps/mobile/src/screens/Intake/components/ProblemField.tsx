import { useDraft, useIntake } from '../draftContext';

import { DraftField } from './DraftField';

/** Return does nothing while it is empty, since a scanner sends one after each IMEI. */
export function ProblemField() {
  const { kind, change } = useIntake();
  const isEmpty = useDraft(({ problem }) => problem === '');
  return (
    <DraftField
      name="problem"
      then={kind === 'fresh' ? 'estimatedCost' : undefined}
      {...(isEmpty && { onSubmitEditing: undefined })}
      onChangeText={(typed) => change({ problem: typed.trim() === '' ? '' : typed })}
      multiline
      clearable
      autoCorrect
    />
  );
}
