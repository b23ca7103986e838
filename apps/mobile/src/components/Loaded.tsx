import type { ReactNode } from 'react';

import { t } from '@parchi/rules';
import { Button, EmptyState, Spinner } from '@parchi/widgets';

import { failureOf } from '../store/failure';

interface Props<Data> {
  query: { data?: Data; error?: unknown; refetch(): unknown };
  children?: (data: Data) => ReactNode;
}

/** Shows a query's data, or why there is none. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  if (!error) return data === undefined ? <Spinner /> : children?.(data);
  const { message, code } = failureOf(error);
  return (
    <EmptyState icon="alert-circle-outline" text={message}>
      {code !== 'gone' && <Button label={t('Try again')} onPress={refetch} />}
    </EmptyState>
  );
}
