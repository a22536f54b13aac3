/** In the order in which a list groups them. Being paid is a date on an approved claim. */
export const CLAIM_STATUSES = ['draft', 'pending', 'approved', 'rejected', 'withdrawn'];

/** These ended unpaid: they clash with nothing, and can be copied into a new draft. */
export const isClosed = ({ status }) => status === 'rejected' || status === 'withdrawn';

/** A short name for people to quote. An id ends at random. */
export const referenceOf = (claimId) => `C-${claimId.slice(-8).toUpperCase()}`;

/** The fields that are asked once for the whole claim. */
export const claimFieldsOf = ({ fields }) => fields.filter(({ perItem }) => !perItem);

export const itemFieldsOf = ({ fields }) => fields.filter(({ perItem }) => perItem);

/** What is sent of an item, from one that was read back. */
export const toItemInput = (item) => ({
  date: item.date,
  description: item.description,
  receiptFileId: item.receiptFileId,
  amount: item.quantity || item.rate ? null : item.amount,
  quantity: item.quantity,
  originalAmount: item.originalAmount,
  originalCurrency: item.originalCurrency,
  rate: item.rate,
  taxRate: item.taxRate,
  taxAmount: item.taxRate ? null : item.taxAmount,
  values: item.values,
});
