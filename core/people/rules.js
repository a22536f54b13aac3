/** Only the last four characters of a national ID are ever stored. */
export const maskNationalId = (nationalId) =>
  nationalId ? `••••${[...nationalId.replace(/[\s-]/g, '')].slice(-4).join('')}` : null;

/** Turns fields as they are sent into fields as they are stored. */
export function toStoredFields({ nationalId, email, ...rest }) {
  return {
    ...rest,
    ...(email !== undefined && { email: email.toLowerCase() }),
    ...(nationalId !== undefined && { nationalIdMasked: maskNationalId(nationalId) }),
  };
}
