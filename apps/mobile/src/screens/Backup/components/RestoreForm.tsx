import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSize, parsePassphrase } from '@parchi/backend';
import { defineForm, formatDateTime, t } from '@parchi/rules';
import { Button, Card, Heading, space, useAsk, usePresent } from '@parchi/widgets';

import { Choice } from '../../../components/Choice';
import { ServerTaskStatus } from '../../../components/ServerTaskStatus';
import { useCodeChoice } from '../../../hooks/useCodeChoice';
import { useForm } from '../../../hooks/useForm';
import { useServerTask } from '../../../hooks/useServerTask';
import type { FoundCode } from '../../../store/recoveryCode';
import { type Manifest, restore } from '../../../store/restore';
import { useAppDispatch } from '../../../store/store';

import { ConfirmRestore } from './ConfirmRestore';
import { PassphraseField } from './PassphraseField';

const parseForm = defineForm({ passphrase: parsePassphrase });

export function RestoreForm({ found }: { found: FoundCode }) {
  const { code, backups } = found;
  const chooseCode = useCodeChoice();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [ask, present] = [useAsk(), usePresent()];
  const busy = useServerTask('restore');
  const form = useForm(parseForm, { passphrase: '' });
  const [chosen, setChosen] = useState(backups[0]);

  async function confirm(manifest: Manifest) {
    const lastSeqGiven = await present<number>((close) => <ConfirmRestore manifest={manifest} close={close} />);
    if (lastSeqGiven !== undefined) await chooseCode(found);
    return lastSeqGiven;
  }

  async function start() {
    const values = form.submit();
    const restored = values && chosen && (await dispatch(restore({ code, ...values }, chosen, confirm)));
    if (!restored) return;
    await ask({
      title: t('Backup restored'),
      text: t('{shopName} is back on this phone.', { shopName: restored.shopName }),
      dismiss: t('OK'),
    });
    navigation.reset({ index: 0, routes: [{ name: 'Home' }] });
  }

  return (
    <>
      <Heading>{t('Choose a backup')}</Heading>
      <View role="radiogroup" aria-label={t('Backup')} style={styles.backups}>
        {backups.map((backup, index) => (
          <Choice
            key={backup.id}
            title={formatDateTime(backup.createdAt)}
            figure={formatSize(backup.sizeBytes)}
            detail={index === 0 ? t('Newest') : undefined}
            chosen={backup === chosen}
            disabled={busy}
            onPress={() => setChosen(backup)}
          />
        ))}
      </View>
      <Card>
        <PassphraseField
          label={t('Passphrase')}
          hint={t('Nothing is replaced until the backup is checked and you agree.')}
          returnKeyType="done"
          onSubmitEditing={start}
          {...form.field('passphrase')}
        />
        <ServerTaskStatus name="restore" />
        <Button label={t('Restore')} look="filled" disabled={busy} onPress={start} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ backups: { gap: space.s } });
