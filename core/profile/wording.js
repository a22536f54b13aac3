import { describeDate } from '../common/dates.js';

const during = ({ from, to }) => `${describeDate(from)} to ${describeDate(to)}`;

export const auditActions = {
  profile_section_added: ({ name }) => `Added the profile section ${name}`,
  profile_section_changed: ({ name }) => `Changed the profile section ${name}`,
  profile_change_entered: 'Entered a profile change',
  particulars_changed: 'Changed personal particulars',
  section_values_changed: ({ name, labels }) => `Changed ${name}: ${labels.join(', ')}`,
  sensitive_values_seen: 'Looked at sensitive values',
  sensitive_proof_opened: 'Opened the proof of sensitive values',
  profile_changes_exported: (period) => `Exported the profile changes of ${during(period)}`,
  sensitive_values_exported: (period) => `Exported sensitive values changed from ${during(period)}`,
  profile_change_requested: 'Asked for a profile change',
  profile_change_withdrawn: 'Withdrew a profile change',
  emergency_contact_added: 'Added an emergency contact',
  emergency_contact_changed: 'Changed an emergency contact',
  emergency_contact_removed: 'Removed an emergency contact',
  family_member_added: 'Added a family member',
  family_member_changed: 'Changed a family member',
  family_member_removed: 'Removed a family member',
};

export const trailNotes = { profile_change_entered: 'Entered by an admin' };
