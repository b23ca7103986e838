import { DateInput } from './DateInput.web';
import type { DayInputProps } from './dayPicker';

export const openDayDialog = null;

export const DayInput = ({ day, ...input }: DayInputProps) => <DateInput {...input} type="date" value={day} />;
