/** The time of this draw. The React Compiler would keep a bare `Date.now()` from an earlier one, but never a hook's. */
export const useNow = () => Date.now();
