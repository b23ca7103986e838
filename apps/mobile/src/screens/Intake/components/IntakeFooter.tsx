import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { INTAKE_STEPS, type IntakeStep, t } from '@parchi/rules';
import { Button, HStack } from '@parchi/widgets';

import { useIntake } from '../draftContext';

import { RestOk } from './RestOk';

interface Props {
  step: IntakeStep;
  checklistLabels: string[];
  onSave: () => void;
}

export function IntakeFooter({ step, checklistLabels, onSave }: Props) {
  const { kind, change, next } = useIntake();
  const previous = INTAKE_STEPS[INTAKE_STEPS.indexOf(step) - 1];
  const [marked, setMarked] = useState<number[]>([]);
  const isLast = step === 'checklist';
  const canSave = isLast || kind === 'edit';

  // Photos has no field to hold the focus, so Return goes on from here.
  const nextButton = useRef<View>(null);
  useEffect(() => {
    if (step === 'photos') nextButton.current?.focus();
  }, [step]);

  return (
    <>
      {isLast && <RestOk labels={checklistLabels} marked={marked} setMarked={setMarked} />}
      <HStack>
        {previous && <Button label={t('Back')} onPress={() => change({ step: previous })} />}
        {!isLast && (
          <Button ref={nextButton} label={t('Next')} look={canSave ? 'outlined' : 'filled'} grow onPress={next} />
        )}
        {canSave && <Button label={t('Save job')} look="filled" grow onPress={onSave} />}
      </HStack>
    </>
  );
}
