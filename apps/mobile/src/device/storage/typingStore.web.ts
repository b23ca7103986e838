/** Holds unsaved typing for as long as the tab is open, across reloads. */
export const typingStore: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'> = sessionStorage;
