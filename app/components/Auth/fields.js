// Props of the fields that several account forms share.
const EXACT = { autoCapitalize: 'none', autoCorrect: false };

export const COMPANY_CODE = { ...EXACT, label: 'Company code' };

export const EMAIL = { ...EXACT, label: 'Email', inputMode: 'email', autoComplete: 'username' };

export const SIGN_IN_NAME = { ...EMAIL, hint: 'Or your employee number, if you have no email.' };

export const CURRENT_PASSWORD = { secureTextEntry: true, autoComplete: 'current-password' };

export const NEW_PASSWORD = {
  secureTextEntry: true,
  autoComplete: 'new-password',
  hint: 'At least 10 characters. A few unrelated words work well.',
};
