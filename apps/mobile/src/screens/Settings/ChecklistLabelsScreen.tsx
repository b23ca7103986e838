import { useState } from 'react';

import {
  CHECKLIST_NAMES,
  checklistFields,
  DEVICE_KINDS,
  type DeviceKind,
  parseChecklists,
  t,
  typedChecklists,
} from '@parchi/rules';
import { ChipChoice, Field, Text } from '@parchi/widgets';

import { useKeptForm } from '../../hooks/useKeptForm';
import { useMutation } from '../../hooks/useMutation';
import { useShop } from '../../hooks/useShop';
import { recordsApi } from '../../store/recordsApi';

import { SettingsForm } from './SettingsForm';

export function ChecklistLabelsScreen() {
  const { checklists } = useShop();
  const form = useKeptForm(
    (typed: Record<string, string>) => parseChecklists(typed, checklists),
    typedChecklists(checklists),
  );
  const [kind, setKind] = useState<DeviceKind>('phone');
  const updateShop = useMutation(recordsApi.endpoints.updateShop);
  const names = checklistFields(kind);

  function submit() {
    const flawed = [kind, ...DEVICE_KINDS].find((shown) => checklistFields(shown).some(form.errorOf));
    if (flawed) setKind(flawed);
    return form.submit();
  }

  return (
    <SettingsForm
      title={t('Checklist')}
      form={{ ...form, submit }}
      store={(values) => updateShop({ checklists: values })}
    >
      <ChipChoice
        label={t('Kind of device')}
        options={DEVICE_KINDS}
        labels={CHECKLIST_NAMES}
        value={kind}
        onChange={setKind}
      />
      <Text tone="secondary">{t('New jobs use these labels. Earlier jobs keep theirs.')}</Text>
      {names.map((name, index) => (
        <Field
          key={name}
          {...form.field(name)}
          label={t('Item {number}', { number: index + 1 })}
          onSubmitEditing={() => form.focus(names[index + 1])}
        />
      ))}
    </SettingsForm>
  );
}
