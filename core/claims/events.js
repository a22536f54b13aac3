/** `[{id, employeeId}]`: these claims were marked as paid. */
export const CLAIMS_PAID = 'claimsPaid';
