import { StyleSheet, View } from 'react-native';

import { Action, colors, Notice, radius, Across, Waiting, Words } from '@parchi/widgets';

import { dropErrand, type ErrandName, retryErrand, type Step } from '../store/errands';
import { useAppDispatch, useAppSelector } from '../store/store';

const STEPS: Record<Exclude<Step, 'connecting'>, string> = {
  encrypting: 'Encrypting',
  uploading: 'Uploading',
  downloading: 'Downloading',
  checking: 'Checking the backup',
  restoring: 'Restoring',
};

/** How work that needs the server is going: its progress, its wait for a connection, or its failure. */
export function ErrandStatus({ name }: { name: ErrandName }) {
  const dispatch = useAppDispatch();
  const errand = useAppSelector(({ errands }) => errands[name]);
  const cancel = name !== 'prices' && <Action label="Cancel" look="plain" onPress={() => dispatch(dropErrand(name))} />;
  if (!errand) return null;

  if (errand.phase !== 'working') {
    return errand.phase === 'failed' ? (
      <Notice tone="danger" text={errand.message} />
    ) : (
      <Notice tone="warning" icon="wifi-off" text={errand.message}>
        <Across>
          <Action label="Try again" look="plain" onPress={() => retryErrand(name)} />
          {cancel}
        </Across>
      </Notice>
    );
  }
  if (errand.step === 'connecting') return <Waiting />;
  const label = STEPS[errand.step];
  return (
    <View>
      <Across spread>
        <Words kind="label">{`${label}, ${errand.percent}%`}</Words>
        {cancel}
      </Across>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={errand.percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${errand.percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.border },
  bar: { height: 8, backgroundColor: colors.primary },
});
