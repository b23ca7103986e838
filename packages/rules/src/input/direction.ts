/** Overrides, embeddings, isolates and right-to-left marks: invisible, and able to reorder whatever follows them. */
export const DIRECTION_CONTROLS = '\u061c\u200f\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069';

const CONTROLS = new RegExp(`[${DIRECTION_CONTROLS}]`, 'g');
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

export const withoutDirectionControls = (text: string) => text.replace(CONTROLS, '');

/** Users' text, made safe to set among other words. An Urdu name would otherwise draw the next number into its run. */
export function contained(text: string) {
  const plain = withoutDirectionControls(text);
  return RIGHT_TO_LEFT.test(plain) ? LEFT_TO_RIGHT_MARK + plain + LEFT_TO_RIGHT_MARK : plain;
}
