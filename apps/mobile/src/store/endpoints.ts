import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Database, Operation } from '@parchi/records';

import { failureOf } from './failure';
import type { Thunk } from './store';

/** What thunks and endpoints get as their extra argument. */
export interface Services {
  database: Database;
}

/** 'Job' is one job in full. 'Jobs' is all that is drawn from many: lists, figures and suggestions. */
export const TAGS = ['Shop', 'Job', 'Jobs', 'Entitlement', 'Backups', 'Clock'] as const;
type Tag = (typeof TAGS)[number];

export const perform =
  <Input, Result>(operation: Operation<Input, Result>) =>
  (input: Input, { extra }: BaseQueryApi) =>
    operation((extra as Services).database, input).then(
      (result) => ({ data: (result ?? null) as Result }),
      (error: unknown) => ({ error: failureOf(error) }),
    );

export const reads = <Input, Result>(operation: Operation<Input, Result>, ...providesTags: Tag[]) => ({
  queryFn: perform(operation),
  providesTags,
});

export const writes = <Input, Result>(operation: Operation<Input, Result>, ...invalidatesTags: Tag[]) => ({
  queryFn: perform(operation),
  invalidatesTags,
});

/** For lists whose operation gives the `next` key to go on from. */
export const newestFirst = {
  initialPageParam: null as number | null,
  getNextPageParam: (page: { next: number | null }) => page.next ?? undefined,
};

export interface Mutation<Input, Result> {
  initiate(input: Input, options: { track: false }): Thunk<{ unwrap(): Promise<Result> }>;
}

/** Rejects with the failure. Nothing is tracked, so no screen redraws for a write's progress. */
export const runMutation =
  <Input, Result>(endpoint: Mutation<Input, Result>, input: Input): Thunk<Promise<Result>> =>
  (dispatch) =>
    dispatch(endpoint.initiate(input, { track: false })).unwrap();
