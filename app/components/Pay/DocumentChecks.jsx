import useCompanyTime from '../../hooks/useCompanyTime';
import { formatInstant } from '../../utils/format';
import { documentTitle } from '../../utils/pay';
import { Banner, Card, CheckField, ChoiceField } from '../common';
import ModeField from './ModeField';

// What the server found in the chosen PDF and period, and the choices that follow from it.
export default function DocumentChecks({ form, check: { proof, problem, isSomeoneElses, existing } }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const { mode } = form.values;
  return (
    <>
      {proof ? (
        <Banner tone="success" title="It is this person’s" message={`Proof: ${proof}.`} />
      ) : (
        <Banner
          tone={isSomeoneElses ? 'danger' : 'warning'}
          title={isSomeoneElses ? 'This may be someone else’s' : 'Nothing proves whose it is'}
          message={problem}
        >
          <CheckField
            label="I have read it, and all of it is for the person I chose"
            {...form.field('isRead')}
          />
        </Banner>
      )}
      {existing.length > 0 && (
        <Card gap="lg">
          <ModeField
            label={`They already have ${existing.map(documentTitle).join(' and ')}`}
            {...form.field('mode')}
          />
          {mode === 'replace' && existing.length > 1 && (
            <ChoiceField
              label="Which one?"
              required
              options={existing.map((one) => ({
                value: one.id,
                label: documentTitle(one),
                description: `Published ${formatInstant(one.publishedAt, utcOffsetMinutes)}`,
              }))}
              {...form.field('replacesId')}
            />
          )}
          {mode === 'add' && <CheckField label="Mark it as a correction" {...form.field('corrected')} />}
        </Card>
      )}
    </>
  );
}
