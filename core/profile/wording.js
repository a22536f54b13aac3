export const auditActions = {
  profile_change_requested: 'Asked for a profile change',
  profile_change_withdrawn: 'Withdrew a profile change',
  emergency_contact_added: 'Added an emergency contact',
  emergency_contact_changed: 'Changed an emergency contact',
  emergency_contact_removed: 'Removed an emergency contact',
  family_member_added: 'Added a family member',
  family_member_changed: 'Changed a family member',
  family_member_removed: 'Removed a family member',
};
