import { COMMON_ITEMS, itemForm, itemLabel, itemNamed, t } from '@parchi/rules';
import { Chip, ChipGroup, Field, Heading, usePresent } from '@parchi/widgets';

import { FormSheet } from '../../../components/FormSheet';
import { useForm } from '../../../hooks/useForm';
import { useDraft, useIntake } from '../draftContext';
import { useUsual } from '../FromRecords';

function OtherItemSheet({ close }: { close: (item?: string) => void }) {
  const form = useForm(itemForm, { item: '' });

  function add() {
    const values = form.submit();
    if (values) close(values.item);
  }
  return (
    <FormSheet title={t('Another item')} form={form} submit={{ label: t('Add item'), onPress: add }} close={close}>
      <Field {...form.field('item')} label={t('Item')} autoFocus returnKeyType="done" onSubmitEditing={add} />
    </FormSheet>
  );
}

export function LeftItems() {
  const { change } = useIntake();
  const present = usePresent();
  const items = useDraft((draft) => draft.leftItems);
  const own = useUsual().items;
  const chips = [...new Set([...COMMON_ITEMS, ...own, ...items])];
  const put = (item: string, isLeft: boolean) =>
    change({ leftItems: [...items.filter((other) => other !== item), ...(isLeft ? [item] : [])] });

  async function addOther() {
    const typed = await present<string>((close) => <OtherItemSheet close={close} />);
    if (typed) put(itemNamed(typed, chips), true);
  }

  return (
    <>
      <Heading>{t('Left with the device')}</Heading>
      <ChipGroup label={t('Left with the device')}>
        {chips.map((item) => (
          <Chip
            key={item}
            label={itemLabel(item)}
            chosen={items.includes(item)}
            onPress={() => put(item, !items.includes(item))}
          />
        ))}
        <Chip icon="plus" label={t('Another item')} onPress={addOther} />
      </ChipGroup>
    </>
  );
}
