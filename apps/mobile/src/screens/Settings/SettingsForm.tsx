import type { ReactNode } from 'react';

import { t } from '@parchi/rules';
import { Button } from '@parchi/widgets';

import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

interface Props<Values> {
  title: string;
  form: { changed: boolean; submit(): Values | undefined };
  store: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

export function SettingsForm<Values>({ title, form, store, children }: Props<Values>) {
  const leave = useLeaveGuard(form.changed);
  const save = useAction(t('The change was not saved'), async () => {
    const values = form.submit();
    if (!values) return;
    await store(values);
    leave();
  });
  return (
    <Screen title={title} footer={<Button label={t('Save')} look="filled" onPress={save} />}>
      {children}
    </Screen>
  );
}
