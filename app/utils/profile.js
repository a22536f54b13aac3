import { actionOf, FIELD_LABELS, fieldsOf, isBuiltIn, SECTION_NAMES } from '../../core/profile/rules';
import { showValue } from './customFields';
import { capitalised, dotted, formatDate } from './format';

export const SECTIONS = {
  particulars: { title: SECTION_NAMES.particulars, icon: 'id-card-outline' },
  emergency: {
    title: SECTION_NAMES.emergency,
    noun: 'emergency contact',
    icon: 'call-outline',
    key: 'emergencyContacts',
  },
  family: {
    title: SECTION_NAMES.family,
    noun: 'family member',
    icon: 'people-outline',
    key: 'familyMembers',
  },
};

export const sectionIcon = (section) => SECTIONS[section]?.icon ?? 'albums-outline';

export function showField(section, field, value) {
  if (!value) return '';
  if (field === 'dateOfBirth') return formatDate(value);
  return section === 'family' && field === 'relationship' ? capitalised(value) : value;
}

/** A built-in field is only `{key}`, where one of an own section has its whole definition. */
export const asFields = (keys) => keys.map((key) => ({ key }));

export const labelOf = ({ key, label }) => label ?? FIELD_LABELS[key];

export const showValueIn = (section, field, values) =>
  isBuiltIn(section) ? showField(section, field.key, values[field.key]) : showValue(field, values);

const VERBS = { add: 'Add', edit: 'Edit', remove: 'Remove' };

export const actionTitle = (section, action) => `${VERBS[action]} ${SECTIONS[section].noun ?? 'particulars'}`;

/** What a request is, such as 'New family member'. */
export function changeTitle({ section, sectionName, action }) {
  if (sectionName) return `${sectionName} change`;
  const { noun } = SECTIONS[section];
  if (!noun) return 'Change of particulars';
  return capitalised({ add: `new ${noun}`, edit: `${noun} change`, remove: `${noun} removal` }[action]);
}

/** A row's words, from the summary that the server keeps with an approval. */
export function summarizeChange(summary) {
  const { action, fields, labels, relativeName } = summary;
  const changed = action === 'edit' && (labels ?? fields.map((field) => FIELD_LABELS[field])).join(', ');
  return { title: changeTitle(summary), subtitle: dotted([relativeName, changed]) };
}

export const describeChange = (change) =>
  summarizeChange({
    ...change,
    action: actionOf(change),
    fields: fieldsOf(change),
    labels: change.fields?.map(labelOf),
  });
