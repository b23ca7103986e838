import { daysAfter, formatDay, type Instant, msg, t } from '@parchi/rules';
import { Chip, ChipGroup } from '@parchi/widgets';

import { useToday } from '../../hooks/useToday';

import { useDayPicker } from './useDayPicker';

const USUAL = [
  { label: msg('Today'), days: 0 },
  { label: msg('Tomorrow'), days: 1 },
  { label: msg('In 3 days'), days: 3 },
];

interface Props {
  value: Instant | null;
  /** A tap on the chosen day takes the promise back. */
  onChange: (day: Instant | null) => void;
}

export function PromisedDayChips({ value, onChange }: Props) {
  const pickDay = useDayPicker();
  const today = useToday();
  const usual = USUAL.map(({ label, days }) => ({ label: t(label), day: daysAfter(today, days) }));
  const other =
    value === null || usual.some(({ day }) => day === value) ? [] : [{ label: formatDay(value), day: value }];

  async function pick() {
    const day = await pickDay({ label: t('Promised day'), day: value ?? today });
    if (day !== undefined) onChange(day);
  }

  return (
    <ChipGroup label={t('Promised day')}>
      {[...usual, ...other].map(({ label, day }) => (
        <Chip key={day} label={label} chosen={day === value} onPress={() => onChange(day === value ? null : day)} />
      ))}
      <Chip label={t('Pick a date')} onPress={pick} />
    </ChipGroup>
  );
}
