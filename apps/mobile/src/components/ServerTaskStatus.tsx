import { StyleSheet, View } from 'react-native';

import { Button, colors, Notice, radius, HStack, Spinner, Text } from '@parchi/widgets';

import { dropServerTask, type ServerTaskName, retryServerTask, type Step } from '../store/serverTasks';
import { useAppDispatch, useAppSelector } from '../store/store';

const STEPS: Record<Exclude<Step, 'connecting'>, string> = {
  encrypting: 'Encrypting',
  uploading: 'Uploading',
  downloading: 'Downloading',
  checking: 'Checking the backup',
  restoring: 'Restoring',
};

/** How work that needs the server is going: its progress, its wait for a connection, or its failure. */
export function ServerTaskStatus({ name }: { name: ServerTaskName }) {
  const dispatch = useAppDispatch();
  const task = useAppSelector(({ serverTasks }) => serverTasks[name]);
  const cancel = name !== 'prices' && (
    <Button label="Cancel" look="plain" onPress={() => dispatch(dropServerTask(name))} />
  );
  if (!task) return null;

  if (task.phase !== 'working') {
    return task.phase === 'failed' ? (
      <Notice tone="danger" text={task.message} />
    ) : (
      <Notice tone="warning" icon="wifi-off" text={task.message}>
        <HStack>
          <Button label="Try again" look="plain" onPress={() => retryServerTask(name)} />
          {cancel}
        </HStack>
      </Notice>
    );
  }
  if (task.step === 'connecting') return <Spinner />;
  const label = STEPS[task.step];
  return (
    <View>
      <HStack spread>
        <Text kind="label">{`${label}, ${task.percent}%`}</Text>
        {cancel}
      </HStack>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={task.percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${task.percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.border },
  bar: { height: 8, backgroundColor: colors.primary },
});
