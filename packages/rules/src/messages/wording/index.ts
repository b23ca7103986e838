import type { Language } from '../../model';

import { ENGLISH } from './english';
import { HINDI } from './hindi';
import { HINGLISH } from './hinglish';
import type { Wording } from './parts';

export const WORDING: Record<Language, Wording> = { english: ENGLISH, hindi: HINDI, hinglish: HINGLISH };
