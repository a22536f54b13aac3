import useSiteForm from '../../hooks/attendance/useSiteForm';
import { Button, Card, FormError, Screen, SwitchField, TextField } from '../common';
import SitePicker from './SitePicker';

export default function SiteFields({ site }) {
  const form = useSiteForm(site);
  const { lat, lng, radiusM } = form.values;
  const footer = (
    <>
      <FormError error={form.error} />
      <Button title="Save site" loading={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen width="form" footer={footer}>
      <Card gap="lg">
        <TextField label="Name" required placeholder="Such as Head Office" {...form.field('name')} />
        <SitePicker
          lat={lat}
          lng={lng}
          radius={radiusM}
          propsOf={(key) => form.field(key === 'radius' ? 'radiusM' : key)}
          onChange={({ radius, ...pin }) => form.setValues({ ...pin, radiusM: radius })}
        />
      </Card>
      <Card divided>
        <SwitchField
          label="Require a selfie"
          hint="When clocking in at this site."
          {...form.field('selfieRequired')}
        />
        {!!site && (
          <SwitchField
            label="In use"
            hint="Turn off to retire the site. Past clock events stay as they were."
            {...form.field('active')}
          />
        )}
      </Card>
    </Screen>
  );
}
