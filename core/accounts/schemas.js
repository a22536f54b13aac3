import { email as emailAddress, flag, name, record, REQUIRED, text } from '../common/fields.js';
import { newCompanySchema } from '../company/schemas.js';

const newPassword = () => text(200).required().min(10);

// Someone with no email gives their number, in either field.
const account = {
  companyCode: name().required(),
  email: name().test('or-number', REQUIRED, (email, { parent }) => Boolean(email ?? parent.employeeNumber)),
  employeeNumber: name(),
};

export const signInSchema = record({ ...account, password: text(200).required() });

export const activateSchema = record({ ...account, code: name().required(), password: newPassword() });

export const changePasswordSchema = record({
  currentPassword: text(200).required(),
  newPassword: newPassword(),
});

export const setupSchema = newCompanySchema.shape({ setupToken: name().required(), password: newPassword() });

export const inviteSchema = record({ keepOpenCode: flag(), handOver: flag() });

export const mailedInvitesSchema = record({ replaceOpenCodes: flag() });

export const forgotSchema = record({ companyCode: name().required(), email: emailAddress().required() });

export const revokeSchema = record({ signOutKey: name().required() });
