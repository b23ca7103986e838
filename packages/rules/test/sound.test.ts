import { foldText } from '../src';
import { soundOf } from '../src/search/sound';

const sounds = (names) => new Set(names.split(' ').map((name) => soundOf(foldText(name))));

test.each([
  'Sita Seeta Seetha सीता সীতা સીતા ਸੀਤਾ ସୀତା సీత ಸೀತಾ സീത சீதா',
  'Rohit Rohith रोहित',
  'Verma Varma वर्मा',
  'Singh सिंह ਸਿੰਘ',
  'Pandey Pande पांडे',
  'Chauhan Chouhan चौहान',
  'Lakshmi Laxmi लक्ष्मी',
  'Pooja Puja पूजा',
  'Mohammed Mohammad Muhammad Mohamed मोहम्मद',
  'Shaikh Sheikh शेख़',
  'Agarwal Aggarwal Agrawal अग्रवाल',
  'Aarti Arti Arathi आरती',
  'Krishna कृष्ण',
  'Sanjay संजय',
  'Vikas Bikash विकास',
  'Farhan फ़रहान',
  'Zoya ज़ोया',
  'Arora अरोड़ा',
  'Champa चंपा',
  'Gyan ज्ञान',
  'Murugan முருகன்',
  'Karthik Kartik கார்த்திக்',
  'Nair Nayar നായർ',
  'Reddy రెడ్డి',
  "D'Souza Dsouza",
])('%s sound alike', (names) => {
  expect([...sounds(names)]).toEqual([expect.stringMatching(/^[a-z]+$/)]);
});

test('different names keep apart', () => {
  const names = 'राम रीमा Ramesh Rahul Rohit Rohan Sita Gita Sunil Sunita Sonal Amit Anita Asha Usha';
  expect(sounds(names).size).toBe(names.split(' ').length);
});

test('a word with digits or signs has no sound', () => {
  expect([...sounds('m31 a?b % 😀')]).toEqual(['']);
});
