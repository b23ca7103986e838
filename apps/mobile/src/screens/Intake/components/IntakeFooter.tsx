import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { INTAKE_STEPS, type IntakeStep, t } from '@parchi/rules';
import { Button, HStack } from '@parchi/widgets';

import { useIntake } from '../draftContext';

import { MarkAtOdds } from './MarkAtOdds';
import { RestOk } from './RestOk';

interface Props {
  step: IntakeStep;
  onSave: () => void;
}

export function IntakeFooter({ step, onSave }: Props) {
  const { kind, change, next } = useIntake();
  const previous = INTAKE_STEPS[INTAKE_STEPS.indexOf(step) - 1];
  const isLast = step === 'checklist';
  const canSave = isLast || kind === 'edit';

  // Photos has no field to hold the focus, so Return goes on from here.
  const nextButton = useRef<View>(null);
  useEffect(() => {
    if (step === 'photos') nextButton.current?.focus();
  }, [step]);

  return (
    <>
      {kind === 'edit' && <MarkAtOdds />}
      {isLast && <RestOk />}
      {/* Each step has buttons of its own, so that a double tap on Next moves one step. */}
      <HStack key={step}>
        {previous && <Button label={t('Back')} onPress={() => change({ step: previous })} />}
        {!isLast && (
          <Button ref={nextButton} label={t('Next')} look={canSave ? 'outlined' : 'filled'} grow onPress={next} />
        )}
        {canSave && <Button label={t('Save job')} look="filled" grow onPress={onSave} />}
      </HStack>
    </>
  );
}
