import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import * as records from '@parchi/records';

import { newestFirst, perform, reads, TAGS, writes } from './endpoints';
import type { Failure } from './failure';

type ReminderPage = Awaited<ReturnType<typeof records.listToTell>>;
type JobPage = Awaited<ReturnType<typeof records.listJobs>>;
type CustomerPage = Awaited<ReturnType<typeof records.listCustomers>>;

/** For one read, which may take an answer that is cached and still valid. */
export const ONCE = { subscribe: false };

/** For a thunk that needs what the database holds at this moment. */
export const FRESH = { ...ONCE, forceRefetch: true };

/** Reads a job ahead of its screen, which then draws once and not first as a spinner. A failure shows on that screen. */
export const loadJob =
  (jobId: string) =>
  async (dispatch: BaseQueryApi['dispatch']): Promise<void> =>
    void (await dispatch(recordsApi.endpoints.job.initiate(jobId, FRESH)));

/** The changed job is read first, so that it does not queue behind the lists and figures of the screens under it. */
const changesJob = <Input extends { jobId: string }, Result>(operation: records.Operation<Input, Result>) => ({
  ...writes(operation, 'Jobs'),
  queryFn: (input: Input, api: BaseQueryApi) =>
    perform(operation)(input, api).finally(() => api.dispatch(loadJob(input.jobId))),
});

/** The database as screens see it. Network calls stay out, since a pending one would hold back every refresh. */
export const recordsApi = createApi({
  reducerPath: 'records',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TAGS,
  keepUnusedDataFor: 10,
  endpoints: (build) => ({
    shop: build.query(reads(records.getShop, 'Shop')),
    jobsLeft: build.query(reads(records.getJobsLeft, 'Jobs', 'Entitlement', 'Clock')),
    premium: build.query(reads(records.getPremium, 'Entitlement', 'Clock')),
    dashboard: build.query(reads(records.getDashboard, 'Jobs', 'Clock')),
    takenToday: build.query(reads(records.getTakenToday, 'Jobs', 'Clock')),
    dayMoney: build.query(reads(records.getDayMoney, 'Jobs', 'Clock')),
    toTellCount: build.query(reads(records.countToTell, 'Jobs', 'Clock')),
    job: build.query(reads(records.getJob, 'Job')),
    companions: build.query(reads(records.getCompanions, 'Jobs')),
    jobByNumber: build.query(reads(records.findJobByNumber, 'Jobs')),
    customer: build.query(reads(records.getCustomer, 'Jobs')),
    foundCustomers: build.query(reads(records.findCustomers, 'Jobs')),
    peopleByNumber: build.query(reads(records.matchPeopleByNumber, 'Jobs')),
    peopleByName: build.query(reads(records.matchPeopleByName, 'Jobs')),
    customerHistory: build.query(reads(records.getCustomerHistory, 'Jobs')),
    imeiHistory: build.query(reads(records.getImeiHistory, 'Jobs')),
    lastPrice: build.query(reads(records.getLastPrice, 'Jobs')),
    usual: build.query(reads(records.getUsual, 'Jobs')),
    frequentModels: build.query(reads(records.getFrequentModels, 'Jobs')),

    jobs: build.infiniteQuery<JobPage, records.JobQuery, number | null>({
      infiniteQueryOptions: newestFirst,
      queryFn: ({ queryArg, pageParam }, api) => perform(records.listJobs)({ ...queryArg, before: pageParam }, api),
      providesTags: (_pages, _error, { filter }) =>
        ['today', 'late', 'uncollected'].includes(filter) ? ['Jobs', 'Clock'] : ['Jobs'],
    }),
    customers: build.infiniteQuery<CustomerPage, void, number | null>({
      infiniteQueryOptions: newestFirst,
      queryFn: ({ pageParam }, api) => perform(records.listCustomers)(pageParam, api),
      providesTags: ['Jobs'],
    }),
    toTell: build.infiniteQuery<ReminderPage, void, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next ?? undefined },
      queryFn: ({ pageParam }, api) => perform(records.listToTell)(pageParam, api),
      providesTags: ['Jobs', 'Clock'],
    }),

    setUpShop: build.mutation(writes(records.setUpShop, 'Shop')),
    updateShop: build.mutation(writes(records.updateShop, 'Shop')),
    setTemplate: build.mutation(writes(records.setTemplate, 'Shop')),
    saveJob: build.mutation(changesJob(records.saveJob)),
    correctIntake: build.mutation(changesJob(records.correctIntake)),
    amendJob: build.mutation(changesJob(records.amendJob)),
    deleteJob: build.mutation(writes(records.deleteJob, 'Job', 'Jobs')),
    changeStatus: build.mutation(changesJob(records.changeStatus)),
    addPayment: build.mutation(changesJob(records.addPayment)),
    giveRefund: build.mutation(changesJob(records.giveRefund)),
    handOver: build.mutation(changesJob(records.handOver)),
    answerApproval: build.mutation(changesJob(records.answerApproval)),
    removePayment: build.mutation(changesJob(records.removePayment)),
    setEstimate: build.mutation(changesJob(records.setEstimate)),
    setReach: build.mutation(writes(records.setReach, 'Job')),
    logContact: build.mutation(writes(records.logContact, 'Job', 'Jobs')),
    correctCustomer: build.mutation(writes(records.correctCustomer, 'Job', 'Jobs')),
    deleteCustomer: build.mutation(writes(records.deleteCustomer, 'Jobs')),
  }),
});
