import useSettingsForm from '../../hooks/account/useSettingsForm';
import { CurrencyField, TimeZoneField } from '../Account/RegionFields';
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
          <Grid minWidth={240} gap="lg">
            <TimeZoneField {...form.field('timezone')} />
            <CurrencyField
              disabled={settings.currencyFixed}
              hint={
                settings.currencyFixed
                  ? 'Fixed, since amounts are stored in it.'
                  : 'Fixed once an amount is stored.'
              }
              {...form.field('currency')}
            />
          </Grid>
        </Card>
      </Section>
      <Section title="Working week" description="An employee’s own days and start time come before these.">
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
        </Card>
      </Section>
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
    </Screen>
  );
}
