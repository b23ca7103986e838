import { dayParser, defineForm, formatDay, type Instant, t } from '@parchi/rules';
import { Button, Sheet, Text, usePresent } from '@parchi/widgets';

import { DayInput, type DayRequest, openDayDialog } from '../../device/dates/dayPicker';
import { useForm } from '../../hooks/useForm';

function DaySheet({ request, close }: { request: DayRequest; close: (day?: Instant) => void }) {
  const form = useForm(defineForm({ day: dayParser(request.latest) }), { day: request.day });
  const day = form.values?.day;
  return (
    <Sheet
      title={request.label}
      onClose={() => close()}
      footer={<Button label={t('Done')} look="filled" disabled={!day} onPress={() => day && close(day)} />}
    >
      <DayInput {...request} day={form.typed.day ?? request.day} onChange={(picked) => form.set('day', picked)} />
      {/* A browser orders day and month by its own language. */}
      <Text role="status" kind="strong" tone={day ? 'text' : 'danger'}>
        {day ? formatDay(day) : form.errorOf('day')}
      </Text>
    </Sheet>
  );
}

/** Gives the local midnight of the day that was picked. */
export function useDayPicker() {
  const present = usePresent();
  return (request: DayRequest) =>
    openDayDialog?.(request) ?? present<Instant>((close) => <DaySheet request={request} close={close} />);
}
