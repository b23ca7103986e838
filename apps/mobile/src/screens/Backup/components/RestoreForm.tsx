import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSize, type StoredBackup } from '@parchi/backend';
import { defineForm, formatDateTime } from '@parchi/rules';
import { Button, Heading, Card, space, useAsk, usePresent } from '@parchi/widgets';

import { Choice } from '../../../components/Choice';
import { ServerTaskStatus } from '../../../components/ServerTaskStatus';
import { useServerTask } from '../../../hooks/useServerTask';
import { useTypedForm } from '../../../hooks/useTypedForm';
import { type Manifest, restore } from '../../../store/restore';
import { useAppDispatch } from '../../../store/store';

import { ConfirmRestore } from './ConfirmRestore';
import { PassphraseField } from './PassphraseField';

// Any wrong passphrase gets the same answer, a short one too.
const parseForm = defineForm<{ passphrase: string }>({
  passphrase: (value) => (value ? { value } : { error: 'Enter the passphrase of this backup.' }),
});

export function RestoreForm({ code, backups }: { code: string; backups: StoredBackup[] }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [ask, present] = [useAsk(), usePresent()];
  const busy = useServerTask('restore');
  const form = useTypedForm(parseForm, { passphrase: '' });
  const [chosen, setChosen] = useState(backups[0]);

  const confirm = (manifest: Manifest) =>
    present<number>((close) => <ConfirmRestore manifest={manifest} close={close} />);

  async function start() {
    const values = form.submit();
    const restored = values && chosen && (await dispatch(restore({ code, ...values }, chosen, confirm)));
    if (!restored) return;
    await ask({ title: 'Backup restored', text: `${restored.shopName} is back on this phone.`, dismiss: 'OK' });
    navigation.reset({ index: 0, routes: [{ name: 'Home' }] });
  }

  return (
    <>
      <Heading>Choose a backup</Heading>
      <View role="radiogroup" aria-label="Backup" style={styles.backups}>
        {backups.map((backup, index) => (
          <Choice
            key={backup.id}
            title={formatDateTime(backup.createdAt)}
            figure={formatSize(backup.sizeBytes)}
            detail={index === 0 ? 'Newest' : undefined}
            chosen={backup === chosen}
            disabled={busy}
            onPress={() => setChosen(backup)}
          />
        ))}
      </View>
      <Card>
        <PassphraseField
          label="Passphrase"
          hint="Nothing is replaced until the backup is checked and you agree."
          returnKeyType="done"
          onSubmitEditing={start}
          {...form.field('passphrase')}
        />
        <ServerTaskStatus name="restore" />
        <Button label="Restore" look="filled" disabled={busy} onPress={start} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ backups: { gap: space.s } });
