import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSize, parsePassphrase } from '@parchi/backend';
import { defineForm, formatDateTime, t } from '@parchi/rules';
import { Button, Card, Heading, space, useAsk, usePresent } from '@parchi/widgets';

import { Choice } from '../../../components/Choice';
import { useCodeChoice } from '../../../hooks/useCodeChoice';
import { useForm } from '../../../hooks/useForm';
import { useServerTask } from '../../../hooks/useServerTask';
import { restore, type RestorePreview } from '../../../store/backup/restore';
import type { FoundCode } from '../../../store/premium/recoveryCode';
import { useAppDispatch } from '../../../store/store';
import { useRestoreGuard } from '../useRestoreGuard';

import { ConfirmRestore } from './ConfirmRestore';
import { RestorePassphrase } from './RestorePassphrase';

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

  const withdrawQuestion = useRestoreGuard(busy);

  async function confirm(preview: RestorePreview) {
    withdrawQuestion();
    const lastSeqGiven = await present<number>((close) => <ConfirmRestore preview={preview} close={close} />);
    // Settled before the shop is replaced, so that no kill leaves a restored shop without its code.
    if (lastSeqGiven !== undefined) await chooseCode(found);
    return lastSeqGiven;
  }

  async function start() {
    const values = form.submit();
    if (!values || !chosen) return;
    const request = { secrets: { code, ...values }, backup: chosen, isNewest: chosen === backups[0], confirm };
    const restored = await dispatch(restore(request));
    withdrawQuestion();
    if (!restored) return;
    const { shopName } = restored;
    await ask({
      title: t('Backup restored'),
      text: chosen.photoBytes
        ? t('{shopName} is back on this phone. You can work while its photos arrive.', { shopName })
        : t('{shopName} is back on this phone.', { shopName }),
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
            figure={formatSize(backup.sizeBytes + backup.photoBytes)}
            detail={index === 0 ? t('Newest') : undefined}
            chosen={backup === chosen}
            disabled={busy}
            onPress={() => setChosen(backup)}
          />
        ))}
      </View>
      <Card>
        <RestorePassphrase form={form} onDone={start} />
        <Button label={t('Restore')} look="filled" disabled={busy} onPress={start} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ backups: { gap: space.s } });
