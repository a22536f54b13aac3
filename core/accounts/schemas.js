import { flag, name, record, text } from '../common/fields.js';
import { newCompanySchema } from '../company/schemas.js';

const newPassword = () => text(200).required().min(10);

const account = { companyCode: name().required(), email: name().required() };

export const signInSchema = record({ ...account, password: text(200).required() });

export const activateSchema = record({ ...account, code: name().required(), password: newPassword() });

export const changePasswordSchema = record({
  currentPassword: text(200).required(),
  newPassword: newPassword(),
});

export const setupSchema = newCompanySchema.shape({ setupToken: name().required(), password: newPassword() });

export const inviteSchema = record({ keepOpenCode: flag() });

export const revokeSchema = record({ signOutKey: name().required() });
