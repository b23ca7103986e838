import { DIRECTION_CONTROLS, t } from '../src';
import { contained } from '../src/input/direction';
import { optionalText } from '../src/input/text';
import { html } from '../src/jobCard/markup';

test.each([...DIRECTION_CONTROLS])('direction control %# is neither stored, worded nor printed', (control) => {
  const name = `Asha${control} Verma`;
  expect(optionalText('name')(name).value).toBe('Asha Verma');
  expect(t('To {name}, {phone}', { name, phone: '98765 43210' })).toBe('To Asha Verma, 98765 43210');
  expect(html`${name}`.source).toBe('Asha Verma');
});

test('an Urdu name is fenced off from the number after it, and stays so when the text is cleaned again', () => {
  const text = t('To {name}, {phone}', { name: 'عمران', phone: '98765 43210' });
  expect(text).toBe('To \u200eعمران\u200e, 98765 43210');
  expect(optionalText('message')(text).value).toBe(text);
});

test('the joiners of Devanagari and emoji are kept', () => {
  const name = 'क्\u200dष क्\u200cष 👩\u200d🔧';
  expect([contained(name), optionalText('name')(name).value]).toEqual([name, name]);
});
