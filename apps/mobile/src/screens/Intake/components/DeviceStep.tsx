import { draftFields } from '@parchi/rules';
import { Deferred } from '@parchi/widgets';

import { useShortWindow } from '../../../hooks/useShortWindow';
import { useDraft, useIntake } from '../draftContext';
import { Extras } from '../extras/Extras';
import { LockOffer } from '../extras/LockOffer';

import { Amounts } from './Amounts';
import { BrandChoice } from './BrandChoice';
import { EarlierJobs } from './EarlierJobs';
import { ImeiFields } from './ImeiFields';
import { KnownDevices } from './KnownDevices';
import { ModelField } from './ModelField';
import { ProblemChips } from './ProblemChips';
import { ProblemField } from './ProblemField';

/** As many as stay in view above the estimate, so that a second problem can be tapped from there. */
const SHORT_CHIP_ROWS = 3;

/** In a short window a chosen device folds into the app bar, until the operator goes back to choosing it. */
export function DeviceStep({ choosing }: { choosing: boolean }) {
  const { kind, focus } = useIntake();
  const isNew = kind === 'fresh';
  const isShort = useShortWindow();
  const hasModel = useDraft((draft) => draftFields(draft).model !== '');
  return (
    <>
      {(!isShort || choosing || !hasModel) && (
        <>
          <KnownDevices />
          <BrandChoice />
          <ModelField />
        </>
      )}
      <ImeiFields />
      <EarlierJobs />
      <ProblemField />
      <LockOffer />
      <Deferred unless={isShort}>
        <ProblemChips
          rows={isShort ? SHORT_CHIP_ROWS : undefined}
          onChosen={isNew ? () => focus('estimatedCost') : undefined}
        />
      </Deferred>
      <Deferred>
        {isNew && <Amounts />}
        <Extras />
      </Deferred>
    </>
  );
}
