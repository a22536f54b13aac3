/** `[{id, employeeId}]`: these claims were marked as paid. */
export const CLAIMS_PAID = 'claimsPaid';

/** `[{id, employeeId}]`: these claims are no longer marked as paid. */
export const PAYMENTS_UNDONE = 'paymentsUndone';
