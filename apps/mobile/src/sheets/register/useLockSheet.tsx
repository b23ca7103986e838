import { isSameValue, type Lock, lockForm, lockFromForm, t, typedLock } from '@parchi/rules';
import { Button, Chip, ChipGroup, HStack, SecretField, Sheet, Text, usePresent } from '@parchi/widgets';

import { useForm } from '../../hooks/useForm';

import { PatternPad } from './PatternPad';

function LockSheet({ lock, close }: { lock: Lock | null; close: (lock?: Lock | null) => void }) {
  const form = useForm(lockForm, typedLock(lock));
  const { kind, pattern } = form.typed;
  const isPattern = kind === 'pattern';

  function done() {
    const values = form.submit();
    if (values) close(lockFromForm(values));
  }

  return (
    <Sheet
      title={t('Lock')}
      holdsInput={!isSameValue(lockFromForm(form.typed), lock)}
      onClose={() => close()}
      footer={
        <HStack>
          {lock && <Button label={t('Remove lock')} tone="danger" onPress={() => close(null)} />}
          <Button label={t('Done')} look="filled" grow onPress={done} />
        </HStack>
      }
    >
      <ChipGroup label={t('Kind of lock')}>
        <Chip label={t('PIN / password')} chosen={!isPattern} onPress={() => form.set('kind', 'text')} />
        <Chip label={t('Pattern')} chosen={isPattern} onPress={() => form.set('kind', 'pattern')} />
        {isPattern && pattern !== '' && <Chip label={t('Start again')} onPress={() => form.set('pattern', '')} />}
      </ChipGroup>
      {isPattern ? (
        <PatternPad pattern={pattern} onChange={(drawn) => form.set('pattern', drawn)} />
      ) : (
        <SecretField
          {...form.field('text')}
          label={t('PIN or password')}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={done}
        />
      )}
      <Text kind="caption" tone="secondary">
        {t('Never printed or sent. It is erased when the device leaves.')}
      </Text>
    </Sheet>
  );
}

/** Gives the lock as entered, null if it was removed, and undefined if nothing is to change. */
export function useLockSheet() {
  const present = usePresent();
  return (lock: Lock | null) => present<Lock | null>((close) => <LockSheet lock={lock} close={close} />);
}
