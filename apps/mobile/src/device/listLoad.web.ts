/** Stands in for FlashList's hook behind `onLoad`, which no list here uses, and which draws every new list once more. */
export function useOnListLoad(): void {}
