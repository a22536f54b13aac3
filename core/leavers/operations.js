import { leaverReviewQuery } from '../people/schemas.js';
import { sweepLeaversDrafts } from './drafts.js';
import { reviewLeaver } from './review.js';

export const operations = [
  {
    method: 'GET',
    path: '/employees/:id/leaver-review',
    summary: 'Open items, future leave and final balances, for someone about to leave',
    access: 'admin',
    query: leaverReviewQuery,
    run: (ctx, { params, query }) => reviewLeaver(ctx, params.id, query),
  },
].map((entry) => ({ feature: 'people', ...entry }));

export const jobs = { sweepLeaversDrafts };
