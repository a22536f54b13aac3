import useSettingsForm from '../../hooks/account/useSettingsForm';
import { dotted, formatWeekdays } from '../../utils/format';
import CurrencyField from '../Account/CurrencyField';
import TimeZoneField from '../Account/TimeZoneField';
import {
  Button,
  Card,
  FormError,
  Grid,
  NumberField,
  Screen,
  Section,
  SwitchField,
  TextField,
  TimeField,
  WeekdaysField,
} from '../common';
import RecountNotice from '../Leave/RecountNotice';
import RetentionFields from '../Privacy/RetentionFields';
import SpaceUsed from '../Privacy/SpaceUsed';
import DatedChanges from '../Terms/DatedChanges';
import DatingFields from '../Terms/DatingFields';

const describeChange = ({ workdays, workStart, timezone }) =>
  dotted([workdays && formatWeekdays(workdays), workStart && `Start at ${workStart}`, timezone]);

export default function SettingsForm({ settings }) {
  const form = useSettingsForm(settings);
  const footer = (
    <>
      <FormError error={form.error} />
      <Button title="Save settings" loading={form.submitting} onPress={form.submit} />
    </>
  );

  return (
    <Screen width="form" gap="xxl" footer={footer}>
      <RecountNotice />
      <Section title="Company" description={`Staff sign in with the company code ${settings.code}.`}>
        <Card gap="lg">
          <TextField label="Company name" {...form.field('name')} />
          <CurrencyField
            disabled={settings.currencyFixed}
            hint={
              settings.currencyFixed
                ? 'Fixed, since amounts are stored in it.'
                : 'Fixed once an amount is stored.'
            }
            {...form.field('currency')}
          />
        </Card>
      </Section>
      <Section title="Working week" description="An employee’s own schedule and region come before these.">
        <Card gap="lg">
          <WeekdaysField
            label="Working days"
            hint="Leave counts only these days."
            {...form.field('workdays')}
          />
          <Grid gap="lg">
            <TimeField label="Work starts at" {...form.field('workStart')} />
            <NumberField label="Grace before late" integer suffix="minutes" {...form.field('graceMinutes')} />
          </Grid>
          <TimeZoneField {...form.field('timezone')} />
          {form.asksSince && <DatingFields form={form} />}
        </Card>
      </Section>
      <DatedChanges terms={settings.terms} describe={describeChange} />
      <Section title="Clocking">
        <Card divided>
          <SwitchField
            label="Show server time"
            hint="A running clock on the Attendance screen."
            {...form.field('showServerTime')}
          />
          <SwitchField
            label="Require a selfie"
            hint="At every clock-in. When off, each site has its own setting."
            {...form.field('selfieRequired')}
          />
        </Card>
      </Section>
      <Section title="Tax statements">
        <Card divided>
          <SwitchField
            label="Ask for consent to digital delivery"
            hint="For countries where staff must agree before a statement replaces paper."
            {...form.field('requireDeliveryConsent')}
          />
        </Card>
      </Section>
      <RetentionFields form={form} settings={settings} />
      <SpaceUsed />
    </Screen>
  );
}
