export const auditActions = {
  pay_batch_uploaded: 'Uploaded a batch of pay documents',
  pay_batch_discarded: 'Discarded a batch of pay documents',
  pay_batch_match_changed: 'Changed a match in a batch of pay documents',
  pay_batch_suggestions_accepted: 'Accepted the suggestions in a batch of pay documents',
  pay_batch_rematched: 'Matched a batch of pay documents again',
  pay_batch_confirmed: 'Confirmed a batch of pay documents',
  pay_batch_published: 'Published a batch of pay documents',
  pay_batch_withdrawn: 'Withdrew a batch of pay documents',
  pay_document_published: 'Published a pay document',
  pay_document_withdrawn: 'Withdrew a pay document',
  delivery_consent_given: 'Gave consent to electronic delivery',
  delivery_consent_withdrawn: 'Withdrew consent to electronic delivery',
};
