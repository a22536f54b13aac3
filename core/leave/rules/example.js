/** The ledger of an imagined person who has taken no leave, for trying out a policy. */
export const exampleLedger = (type, { joinDate, workdays, companyWorkdays }) => ({
  employeeId: null,
  addedOn: null,
  types: [type],
  calendar: {
    spells: [{ joinDate, endDate: null }],
    terms: [{ from: null, workdays }],
    company: [{ from: null, workdays: companyWorkdays }],
    schedules: {},
    holidays: [],
    roster: {},
  },
  entitlements: [],
  requests: [],
  credits: [],
  openings: {},
});
