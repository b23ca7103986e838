// A browser has Intl.PluralRules.
export {};
