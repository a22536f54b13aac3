export const auditActions = {
  clocked_in: 'Clocked in',
  clocked_out: 'Clocked out',
  time_correction_requested: 'Asked for a time correction',
  time_correction_entered: 'Entered a time correction',
  time_correction_withdrawn: 'Withdrew a time correction',
};

export const trailNotes = {
  time_correction_entered: 'Entered by an admin',
  time_correction_entered_by_manager: 'Entered by their manager',
};
