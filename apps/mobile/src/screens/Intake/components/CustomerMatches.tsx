import { skipToken } from '@reduxjs/toolkit/query';

import type { PersonMatch } from '@parchi/records';
import { chooseCustomer, parsePhone, phoneFragment, phoneOf, t, TEXT_LIMITS } from '@parchi/rules';
import { Box, ListRow, Text } from '@parchi/widgets';

import { readKnown } from '../../../store/intake/intake';
import { recordsApi } from '../../../store/recordsApi';
import { useAppDispatch } from '../../../store/store';
import { useDraft, useDraftText, useIntake } from '../draftContext';

const SHORTEST_NAME = 2;

/** A tap chooses both number and name, and a new job moves on. */
function Matches({ label, matches, more }: { label: string; matches: PersonMatch[]; more: boolean }) {
  const { kind, change } = useIntake();
  const dispatch = useAppDispatch();
  if (matches.length === 0) return null;

  async function choose(match: PersonMatch) {
    // Read first, so that the step which is left is not drawn again.
    const known = await dispatch(readKnown(match.phone));
    change({ ...chooseCustomer(match), ...(known && { known }), ...(kind === 'fresh' && { step: 'device' }) });
  }

  return (
    <Box role="group" aria-label={label}>
      {matches.map((match) => (
        <ListRow
          key={match.phone + match.name}
          icon="account-outline"
          title={match.name}
          detail={phoneOf(match)}
          onPressIn={() => void dispatch(readKnown(match.phone))}
          onPress={() => choose(match)}
        />
      ))}
      {more && (
        <Text kind="caption" tone="secondary">
          {t('More customers match. Keep typing to see them.')}
        </Text>
      )}
    </Box>
  );
}

export function PhoneMatches() {
  const typed = useDraftText('phone');
  const isPart = phoneFragment(typed) !== null && parsePhone(typed).value === undefined;
  const { data } = recordsApi.usePeopleByNumberQuery(isPart ? typed : skipToken);
  return isPart && data ? <Matches label={t('Matching customers')} {...data} /> : null;
}

/** A whole number names the customer already, unless it is a correction's and the operator types another name. */
export function NameMatches({ retyped }: { retyped: boolean }) {
  const { kind } = useIntake();
  const typed = useDraft(({ name }) => name?.trim() ?? '');
  const hasNumber = useDraft(({ phone }) => parsePhone(phone).value !== undefined);
  const isName = typed.length >= SHORTEST_NAME && typed.length <= TEXT_LIMITS.name;
  const asks = isName && (!hasNumber || (kind === 'edit' && retyped));
  const { data } = recordsApi.usePeopleByNameQuery(asks ? typed : skipToken);
  return asks && data ? <Matches label={t('Customers of this name')} {...data} /> : null;
}
