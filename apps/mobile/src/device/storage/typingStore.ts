const kept = new Map<string, string>();

/** Holds unsaved typing for as long as the app runs. */
export const typingStore = {
  getItem: (key: string): string | null => kept.get(key) ?? null,
  setItem: (key: string, text: string): void => void kept.set(key, text),
  removeItem: (key: string): void => void kept.delete(key),
};
