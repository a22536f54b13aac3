// A draft can be open on two devices. Its `savedAt` tells whether a device's copy is still the latest.
import { requireExpected } from '../common/expected.js';

/** `savedAt` is that of the draft which a copy was made from: null for none, and absent to write regardless. */
export function requireLatestCopy(draft, savedAt) {
  if (savedAt === undefined) return;
  requireExpected(
    { savedAt: draft?.savedAt },
    { savedAt: savedAt && new Date(savedAt).toISOString() },
    'This draft was changed elsewhere. Open it again to see how it stands.',
  );
}

/** Later than the draft's last, even within one millisecond or after the clock was set back. */
export const nextSavedAt = (ctx, draft) =>
  draft?.savedAt >= ctx.instant ? new Date(Date.parse(draft.savedAt) + 1).toISOString() : ctx.instant;
