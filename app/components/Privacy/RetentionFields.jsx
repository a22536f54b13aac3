import { distinct } from '../../../core/common/lists';
import { describeKeptDays, KEPT_THINGS } from '../../utils/privacy';
import { Card, Grid, Section, SelectField } from '../common';

const USUAL_DAYS = [30, 90, 180, 365, 730, 1825];

const optionsWith = (days) => [
  { value: null, label: 'No limit' },
  ...distinct([...USUAL_DAYS, days])
    .filter(Boolean)
    .map((value) => ({ value, label: describeKeptDays(value) })),
];

export default function RetentionFields({ form, settings }) {
  return (
    <Section
      title="Retention"
      description="Older selfies and positions are deleted each day. Hours and flags stay, and staff see these periods under Privacy."
    >
      <Card>
        <Grid gap="lg">
          {Object.entries(KEPT_THINGS).map(([setting, things]) => (
            <SelectField
              key={setting}
              label={`Keep ${things.toLowerCase()} for`}
              options={optionsWith(settings[setting])}
              {...form.field(setting)}
            />
          ))}
        </Grid>
      </Card>
    </Section>
  );
}
