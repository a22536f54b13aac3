import { documentTitle } from '../../utils/pay';
import { Banner, Card, CheckField, ChoiceField } from '../common';
import ModeField from './ModeField';

// What the server found in the chosen PDF and period, and the choices that follow from it.
export default function DocumentChecks({ form, check: { namesEmployee, otherPeople, existing } }) {
  const { mode } = form.values;
  return (
    <>
      {otherPeople.length > 0 ? (
        <Banner
          tone="danger"
          title="This may be someone else’s"
          message={`The PDF names ${otherPeople.join(', ')}.`}
        >
          <CheckField
            label="I have read it, and all of it is for the person I chose"
            {...form.field('despiteOtherNumber')}
          />
        </Banner>
      ) : (
        <Banner
          tone={namesEmployee ? 'success' : 'warning'}
          message={
            namesEmployee
              ? 'The PDF names this person.'
              : 'Their name was not found in the PDF’s text. Look at it before you publish.'
          }
        />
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
                description: `Published ${one.publishedAt.slice(0, 10)}`,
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
