import * as screens from './laterScreens';

export type Screens = typeof screens;

/** A phone has all its code at hand. */
export const fetchLaterScreens = async (): Promise<Screens> => screens;

export const later =
  <Name extends keyof Screens>(name: Name) =>
  (): Screens[Name] =>
    screens[name];
