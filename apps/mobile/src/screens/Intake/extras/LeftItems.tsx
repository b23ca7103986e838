import { COMMON_ITEMS, itemForm, itemLabel, itemNamed, t } from '@parchi/rules';
import { Button, Chip, ChipGroup, Field, Heading, Sheet, usePresent } from '@parchi/widgets';

import { useForm } from '../../../hooks/useForm';
import { recordsApi } from '../../../store/recordsApi';
import { useDraft, useIntake } from '../draftContext';

function OtherItemSheet({ close }: { close: (item?: string) => void }) {
  const form = useForm(itemForm, { item: '' });

  function add() {
    const values = form.submit();
    if (values) close(values.item);
  }
  return (
    <Sheet
      title={t('Another item')}
      holdsInput={form.changed}
      onClose={() => close()}
      footer={<Button label={t('Add item')} look="filled" onPress={add} />}
    >
      <Field {...form.field('item')} label={t('Item')} autoFocus returnKeyType="done" onSubmitEditing={add} />
    </Sheet>
  );
}

export function LeftItems() {
  const { change } = useIntake();
  const present = usePresent();
  const items = useDraft((draft) => draft.leftItems);
  const { data: own = [] } = recordsApi.useFrequentItemsQuery();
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
