export const auditActions = {
  claim_draft_saved: 'Saved a draft claim',
  claim_draft_deleted: 'Deleted a draft claim',
  claim_submitted: 'Submitted a claim',
  claim_withdrawn: 'Withdrew a claim',
  claim_copied: 'Copied a claim',
  claims_exported: 'Exported claims',
  claims_export_voided: 'Voided an export of claims',
  claims_marked_paid: 'Marked claims as paid',
  claims_marked_unpaid: 'Marked claims as not paid',
  claim_template_added: ({ name }) => `Added the claim template ${name}`,
  claim_template_changed: ({ name }) => `Changed the claim template ${name}`,
};
