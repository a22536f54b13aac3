// Comparing the copies of a claim draft: this form's, another tab's and the server's.
import stringify from 'safe-stable-stringify';
import { toClaimBody, toFormValues } from './claimsForm';

export const signatureOf = ({ values, template }) => JSON.stringify(toClaimBody(values, template));

/** The form's content and what it knows of the server, for a draft that is taken from there. */
export const fromServer = (claim) => ({
  template: claim.template,
  values: toFormValues(claim),
  claimId: claim.id,
  serverSavedAt: claim.savedAt,
  isOnServer: true,
});

// The server trims text and pads amounts.
function evenOut(_key, value) {
  if (typeof value !== 'string') return value ?? undefined;
  const text = value.trim();
  return /^\d+(\.\d+)?$/.test(text) ? Number(text) : text || undefined;
}

/** Equal for a body and the claim that it was stored as, by which a save that got no answer is recognised. */
export const gistOf = ({ templateVersion, values, items }) =>
  stringify({ templateVersion, values, items }, evenOut);

export const gistOfClaim = (claim) => gistOf(toClaimBody(toFormValues(claim), claim.template));
