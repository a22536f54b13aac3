export const auditActions = {
  company_created: 'Created the company',
  settings_changed: 'Changed the settings',
  site_added: ({ name }) => `Added the site ${name}`,
  site_changed: ({ name }) => `Changed the site ${name}`,
  region_added: ({ name }) => `Added the region ${name}`,
  region_changed: ({ name }) => `Changed the region ${name}`,
  schedule_added: ({ name }) => `Added the schedule ${name}`,
  schedule_changed: ({ name }) => `Changed the schedule ${name}`,
  holiday_added: 'Added a holiday',
  holidays_added: 'Added holidays',
  holiday_changed: ({ name }) => `Changed the holiday ${name}`,
  holiday_removed: ({ date, name }) => ({
    text: 'Removed a holiday',
    changes: { holiday: { from: `${date} ${name}`, to: null } },
  }),
};
