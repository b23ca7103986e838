const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';
const ID_LENGTH = 21;

export type Random = ReturnType<typeof seededRandom>;

/** The same seed always gives the same draws. */
export function seededRandom(seed: number) {
  let counter = seed;
  /** From 0 up to 1: a counter stepped by the golden ratio, through MurmurHash3's finaliser. */
  function fraction() {
    counter = (counter + 0x9e3779b9) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));

  function itemAt<Item>(items: ArrayLike<Item>, place: number) {
    const item = items[Math.floor(place * items.length)];
    if (item === undefined) throw new RangeError('There is nothing to pick from');
    return item;
  }
  const pick = <Item>(items: ArrayLike<Item>) => itemAt(items, fraction());
  function text(alphabet: string, length: number) {
    let drawn = '';
    while (drawn.length < length) drawn += pick(alphabet);
    return drawn;
  }

  return {
    fraction,
    between,
    pick,
    /** Mostly one of the first items, with a long tail. */
    pickPopular: <Item>(items: ArrayLike<Item>) => itemAt(items, fraction() ** 3),
    chance: (probability: number) => fraction() < probability,
    digits: (length: number) => text('0123456789', length),
    /** Shaped like the app's own ids. */
    id: () => text(ID_ALPHABET, ID_LENGTH),
  };
}
