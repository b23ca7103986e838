import { useIntake } from '../draftContext';

import { Amounts } from './Amounts';
import { BrandChoice } from './BrandChoice';
import { DraftField } from './DraftField';
import { ImeiField } from './ImeiField';
import { ImeiHistory } from './ImeiHistory';
import { KnownDevices } from './KnownDevices';
import { ModelField } from './ModelField';
import { ProblemChips } from './ProblemChips';

export function DeviceStep() {
  const isNew = useIntake().kind === 'fresh';
  return (
    <>
      <KnownDevices />
      <BrandChoice />
      <ModelField />
      <ImeiField />
      <ImeiHistory />
      <ProblemChips />
      <DraftField name="problem" then={isNew ? 'estimatedCost' : undefined} multiline clearable autoCorrect />
      {isNew && <Amounts />}
    </>
  );
}
