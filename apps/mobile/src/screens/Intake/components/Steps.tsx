import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { INTAKE_STEPS, type IntakeStep } from '@parchi/rules';
import { Deferred, space } from '@parchi/widgets';

import { StepShownContext } from '../draftContext';

import { ChecklistStep } from './ChecklistStep';
import { CustomerStep } from './CustomerStep';
import { DeviceStep } from './DeviceStep';
import { PhotosStep } from './PhotosStep';

function Pane({ shown, children }: { shown: boolean; children: ReactNode }) {
  return (
    <Deferred unless={shown}>
      <View style={shown ? styles.pane : styles.hidden}>
        <StepShownContext value={shown}>{children}</StepShownContext>
      </View>
    </Deferred>
  );
}

/** The current step, and out of sight the next one, which going on then only has to show. */
export function Steps({ step, choosingDevice }: { step: IntakeStep; choosingDevice: boolean }) {
  const place = INTAKE_STEPS.indexOf(step);
  // Going back makes both anew, so that a step never waits with the focus or a half-open field of its last visit.
  const [seen, setSeen] = useState({ place, retreats: 0 });
  if (seen.place !== place) setSeen({ place, retreats: seen.retreats + Number(place < seen.place) });

  const steps: Record<IntakeStep, ReactNode> = {
    customer: <CustomerStep />,
    device: <DeviceStep choosing={choosingDevice} />,
    photos: <PhotosStep />,
    checklist: <ChecklistStep />,
  };
  return INTAKE_STEPS.slice(place, place + 2).map((one) => (
    <Pane key={one + seen.retreats} shown={one === step}>
      {steps[one]}
    </Pane>
  ));
}

const styles = StyleSheet.create({
  pane: { flexGrow: 1, gap: space.s },
  hidden: { display: 'none' },
});
