import { draftFields, type IntakeDraft } from '../intake/draft';

import { kindOfDevice } from './deviceKind';

export const deviceKindOf = (draft: IntakeDraft) => kindOfDevice(draftFields(draft));
