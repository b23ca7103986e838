import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import * as records from '@parchi/records';

import { newestFirst, perform, reads, TAGS, writes } from './endpoints';
import type { Failure } from './failure';

type JobPage = Awaited<ReturnType<typeof records.listJobs>>;
type CustomerPage = Awaited<ReturnType<typeof records.listCustomers>>;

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
    lastBackup: build.query(reads(records.getLastBackup, 'Backups')),
    dashboard: build.query(reads(records.getDashboard, 'Jobs', 'Clock')),
    job: build.query(reads(records.getJob, 'Jobs')),
    jobByNumber: build.query(reads(records.findJobByNumber, 'Jobs')),
    customerMatches: build.query(reads(records.matchCustomers, 'Jobs')),
    customerHistory: build.query(reads(records.getCustomerHistory, 'Jobs')),
    imeiHistory: build.query(reads(records.getImeiHistory, 'Jobs')),
    lastCharge: build.query(reads(records.getLastCharge, 'Jobs')),
    frequentBrands: build.query(reads(records.getFrequentBrands, 'Jobs')),
    frequentModels: build.query(reads(records.getFrequentModels, 'Jobs')),
    frequentProblems: build.query(reads(records.getFrequentProblems, 'Jobs')),

    jobs: build.infiniteQuery<JobPage, records.JobQuery, number | null>({
      infiniteQueryOptions: newestFirst,
      queryFn: ({ queryArg, pageParam }, api) => perform(records.listJobs)({ ...queryArg, before: pageParam }, api),
      providesTags: (_pages, _error, { filter }) =>
        ['today', 'uncollected'].includes(filter) ? ['Jobs', 'Clock'] : ['Jobs'],
    }),
    customers: build.infiniteQuery<CustomerPage, void, number | null>({
      infiniteQueryOptions: newestFirst,
      queryFn: ({ pageParam }, api) => perform(records.listCustomers)(pageParam, api),
      providesTags: ['Jobs'],
    }),

    setUpShop: build.mutation(writes(records.setUpShop, 'Shop')),
    updateShop: build.mutation(writes(records.updateShop, 'Shop')),
    setTemplate: build.mutation(writes(records.setTemplate, 'Shop')),
    saveJob: build.mutation(writes(records.saveJob, 'Jobs')),
    correctIntake: build.mutation(writes(records.correctIntake, 'Jobs')),
    deleteJob: build.mutation(writes(records.deleteJob, 'Jobs')),
    changeStatus: build.mutation(writes(records.changeStatus, 'Jobs')),
    addPayment: build.mutation(writes(records.addPayment, 'Jobs')),
    removePayment: build.mutation(writes(records.removePayment, 'Jobs')),
    setEstimate: build.mutation(writes(records.setEstimate, 'Jobs')),
    logContact: build.mutation(writes(records.logContact, 'Jobs')),
    deleteCustomer: build.mutation(writes(records.deleteCustomer, 'Jobs')),
  }),
});

/** For a thunk that needs what the database holds at this moment. */
export const FRESH = { subscribe: false, forceRefetch: true };
