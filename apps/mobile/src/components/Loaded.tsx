import type { ReactNode } from 'react';

import { Action, Blank, Waiting } from '@parchi/widgets';

import { failureOf } from '../store/failure';

interface Props<Data> {
  query: { data?: Data; error?: unknown; refetch(): unknown };
  children?: (data: Data) => ReactNode;
}

/** Shows a query's data, or why there is none. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  if (!error) return data === undefined ? <Waiting /> : children?.(data);
  return (
    <Blank icon="alert-circle-outline" text={failureOf(error).message}>
      <Action label="Try again" onPress={refetch} />
    </Blank>
  );
}
