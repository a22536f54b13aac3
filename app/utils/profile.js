import { actionOf, fieldsOf } from '../../core/profile/rules';
import { capitalised, dotted, formatDate } from './format';

export const SECTIONS = {
  particulars: { title: 'Personal particulars', icon: 'id-card-outline' },
  emergency: {
    title: 'Emergency contacts',
    noun: 'emergency contact',
    icon: 'call-outline',
    key: 'emergencyContacts',
  },
  family: { title: 'Family members', noun: 'family member', icon: 'people-outline', key: 'familyMembers' },
};

export const FIELD_LABELS = {
  fullName: 'Full name',
  email: 'Email',
  phone: 'Phone',
  address: 'Address',
  dateOfBirth: 'Date of birth',
  nationalId: 'National ID',
  name: 'Name',
  relationship: 'Relationship',
};

export function showField(section, field, value) {
  if (!value) return '';
  if (field === 'dateOfBirth') return formatDate(value);
  return section === 'family' && field === 'relationship' ? capitalised(value) : value;
}

const VERBS = { add: 'Add', edit: 'Edit', remove: 'Remove' };

export const actionTitle = (section, action) => `${VERBS[action]} ${SECTIONS[section].noun ?? 'particulars'}`;

/** What a request is, such as 'New family member'. */
export function changeTitle(section, action) {
  const { noun } = SECTIONS[section];
  if (!noun) return 'Change of particulars';
  return capitalised({ add: `new ${noun}`, edit: `${noun} change`, remove: `${noun} removal` }[action]);
}

/** A row's words, from the summary that the server keeps with an approval. */
export function summarizeChange({ section, action, fields, relativeName }) {
  const changed = action === 'edit' && fields.map((field) => FIELD_LABELS[field]).join(', ');
  return {
    title: changeTitle(section, action),
    subtitle: dotted([relativeName, changed]),
  };
}

export const describeChange = (change) =>
  summarizeChange({ ...change, action: actionOf(change), fields: fieldsOf(change) });
