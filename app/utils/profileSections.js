// Between a company's own profile sections and their builder.
import { toBuilderField, toFieldBody } from './customFields';
import { dotted, plural } from './format';

export const FIELD_FLAGS = [
  {
    name: 'sensitive',
    label: 'Sensitive',
    hint: 'Others see only its last four characters. Once saved, this cannot be turned off.',
  },
  {
    name: 'expiry',
    label: 'Expiry',
    hint: 'The person and the admins see it on Home from 60 days before.',
    fits: ({ type }) => type === 'date',
  },
];

const required = (label, settings) => ({ label, required: true, ...settings });

export const STARTERS = {
  bank: {
    name: 'Bank account',
    icon: 'card-outline',
    about: 'A sensitive account number, with proof',
    proofRequired: true,
    fields: [
      required('Bank'),
      required('Account holder'),
      required('Account number', { sensitive: true, help: 'Or the IBAN.' }),
      { label: 'Branch code', help: 'Such as a sort code, routing number or BIC.' },
    ],
  },
  workPass: {
    name: 'Work pass',
    icon: 'document-text-outline',
    about: 'With proof, and a warning before it expires',
    proofRequired: true,
    fields: [
      required('Type of pass'),
      required('Pass number', { sensitive: true }),
      required('Expiry date', { type: 'date', expiry: true }),
    ],
  },
  qualifications: {
    name: 'Qualifications',
    icon: 'school-outline',
    about: 'Education, and a licence that can expire',
    fields: [
      required('Highest qualification'),
      { label: 'Institution' },
      { label: 'Awarded on', type: 'date' },
      { label: 'Professional licence' },
      { label: 'Licence expiry', type: 'date', expiry: true },
    ],
  },
};

export const toBuilderValues = ({
  name = '',
  fields = [],
  proofRequired = false,
  adminOnly = false,
  active = true,
}) => ({
  name,
  fields: fields.map((field) => toBuilderField(field)),
  proofRequired,
  adminOnly,
  retired: !active,
});

export const toSectionBody = ({ fields, retired, ...settings }) => ({
  ...settings,
  fields: fields.map((field) => toFieldBody({ ...field, expiry: field.type === 'date' && field.expiry })),
  active: !retired,
});

export const describeSection = ({ fields, proofRequired, adminOnly }) =>
  dotted([
    plural(fields.length, 'field'),
    adminOnly ? 'Only admins edit' : proofRequired && 'Proof required',
  ]);
