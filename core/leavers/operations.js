import { requireNoLeaveTakenAfter } from '../leave/employeeChanges.js';
import { END_DATE_PROPOSED } from '../people/events.js';
import { leaverReviewQuery } from '../people/schemas.js';
import { sweepLeaversDrafts } from './drafts.js';
import { endEmployments } from './endDates.js';
import { handOver } from './handover.js';
import { reviewLeaver } from './review.js';
import { handoverSchema } from './schemas.js';

export const listeners = { [END_DATE_PROPOSED]: requireNoLeaveTakenAfter };

export const auditActions = {
  employment_ended: 'Employment ended after the last day',
  work_handed_over: ({ name }) => `Handed their reports and waiting requests to ${name}`,
};

export const operations = [
  {
    method: 'GET',
    path: '/employees/:id/leaver-review',
    summary:
      'Reports, waiting steps, open items, future leave and final balances, for someone about to leave',
    access: 'admin',
    query: leaverReviewQuery,
    run: (ctx, { params, query }) => reviewLeaver(ctx, params.id, query),
  },
  {
    method: 'POST',
    path: '/employees/:id/handover',
    summary: 'Give someone’s reports, and the steps that wait for them, to a successor',
    action: 'work_handed_over',
    access: 'admin',
    body: handoverSchema,
    run: (ctx, { params, body }) => handOver(ctx, params.id, body),
  },
].map((entry) => ({ feature: 'people', ...entry }));

export const jobs = { endEmployments, sweepLeaversDrafts };
