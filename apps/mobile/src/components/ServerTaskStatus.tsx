import { View } from 'react-native';

import { msg, reworded, t, translated } from '@parchi/rules';
import { Button, HStack, Notice, Progress, Spinner, Text } from '@parchi/widgets';

import { dropServerTask, retryServerTask, type ServerTaskName, type Step } from '../store/server/serverTasks';
import { useAppDispatch, useAppSelector } from '../store/store';

const STEPS = translated<Exclude<Step, 'connecting'>>({
  encrypting: msg('Encrypting'),
  uploading: msg('Uploading'),
  downloading: msg('Downloading'),
  checking: msg('Checking the backup'),
  restoring: msg('Restoring'),
});

/** How work that needs the server is going: its progress, its wait for a connection, or its failure. */
export function ServerTaskStatus({ name }: { name: ServerTaskName }) {
  const dispatch = useAppDispatch();
  const task = useAppSelector(({ serverTasks }) => serverTasks[name]);
  const cancel = name !== 'prices' && (
    <Button label={t('Cancel')} look="plain" onPress={() => dispatch(dropServerTask(name))} />
  );
  if (!task) return null;

  if (task.phase !== 'working') {
    return task.phase === 'failed' ? (
      <Notice tone="danger" text={reworded(task.message)} />
    ) : (
      <Notice tone="warning" icon="wifi-off" text={reworded(task.message)}>
        <HStack>
          <Button label={t('Try again')} look="plain" onPress={() => retryServerTask(name)} />
          {cancel}
        </HStack>
      </Notice>
    );
  }
  if (task.step === 'connecting') {
    return (
      <HStack spread>
        <Spinner />
        {cancel}
      </HStack>
    );
  }
  const label = STEPS[task.step];
  return (
    <View>
      <HStack spread>
        <Text kind="label">{`${label}, ${task.percent}%`}</Text>
        {cancel}
      </HStack>
      <Progress label={label} fraction={task.percent / 100} />
    </View>
  );
}
