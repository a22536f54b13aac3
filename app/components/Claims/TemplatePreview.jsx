import { useState } from 'react';
import { findTemplatePriceProblems } from '../../../core/claims/schemas';
import useClaimEditor from '../../hooks/claims/useClaimEditor';
import useCompanyTime from '../../hooks/useCompanyTime';
import { blankValues } from '../../utils/claimsForm';
import { toTemplateBody } from '../../utils/claimsTemplates';
import { Card, Section } from '../common';
import ClaimEditor from './ClaimEditor';
import ClaimTotal from './ClaimTotal';

const noUploads = () => ({ disabled: true });

/** The template as far as it makes sense yet. */
function toPreviewed(values, currency) {
  const template = toTemplateBody(values);
  const problems = findTemplatePriceProblems(template, currency) ?? {};
  return {
    ...template,
    maxPerItem: problems.maxPerItem ? null : template.maxPerItem,
    unitRate: problems.unitRate ? null : template.unitRate,
    taxRates: [...new Set(template.taxRates.filter((_, index) => !problems[`taxRates.${index}`]))],
    rateFrom: null,
    unitName: template.unitName || 'unit',
    fields: template.fields.map((field) => ({
      ...field,
      label: field.label || 'Untitled field',
      options: [...new Set(field.options)],
    })),
  };
}

function TrialForm({ template }) {
  const { today } = useCompanyTime();
  const [initialValues] = useState(() => blankValues(today));
  const editor = useClaimEditor({ template, initialValues });
  return (
    <>
      <ClaimEditor editor={editor} receiptProps={noUploads} isPreview />
      <Card>
        <ClaimTotal editor={editor} />
      </Card>
    </>
  );
}

/** The very form that employees fill in, over the builder's unsaved values. */
export default function TemplatePreview({ values, currency }) {
  const template = toPreviewed(values, currency);
  return (
    <Section title="Preview" description="What employees fill in. Try it: nothing here is saved.">
      <TrialForm key={template.unitRate ? 'quantities' : 'amounts'} template={template} />
    </Section>
  );
}
