import { StyleSheet } from 'react-native';

import { INTAKE_STEPS, type IntakeStep, STEP_LABELS, t } from '@parchi/rules';
import { Box, colors, space, Text, Touchable } from '@parchi/widgets';

import { useIntake } from '../draftContext';

export function StepBar({ step: current }: { step: IntakeStep }) {
  const { change } = useIntake();
  return (
    <Box role="tablist" aria-label={t('Steps')} style={styles.bar}>
      {INTAKE_STEPS.map((step) => (
        <Touchable
          key={step}
          role="tab"
          aria-selected={step === current}
          onPress={() => change({ step })}
          style={[styles.step, step === current && styles.current]}
        >
          <Text kind={step === current ? 'label' : 'caption'} tone={step === current ? 'primary' : 'secondary'}>
            {STEP_LABELS[step]}
          </Text>
        </Touchable>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  step: {
    flexGrow: 1,
    minWidth: '25%',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.primary },
});
