import { useState } from 'react';
import useMyPosition from '../../hooks/attendance/useMyPosition';
import { formatDistance, parseCoordinates } from '../../utils/attendance';
import { Button, Grid, NumberField, Stack, Text, TextField } from '../common';
import LocationProblem from './LocationProblem';

// Takes `lat`, `lng` and `radius` as text and hands all three to `onChange`. A map could stand behind the same
// props. `propsOf(key)` may add a field's error.
export default function SitePicker({ lat, lng, radius, onChange, propsOf = () => ({}) }) {
  const mine = useMyPosition();
  const [pasted, setPasted] = useState('');
  const value = { lat, lng, radius };
  const change = (part) => onChange({ ...value, ...part });
  const field = (key) => ({
    ...propsOf(key),
    value: value[key],
    onChange: (text) => change({ [key]: text }),
  });

  const paste = (text) => {
    setPasted(text);
    const coordinates = parseCoordinates(text);
    if (coordinates) change(coordinates);
  };

  const takeMyPosition = async () => {
    const fix = await mine.find();
    if (!fix) return;
    setPasted('');
    change({ lat: fix.lat.toFixed(6), lng: fix.lng.toFixed(6) });
  };

  return (
    <Stack>
      <Button
        title="Use my position"
        variant="tinted"
        icon="locate"
        loading={mine.isFinding}
        onPress={takeMyPosition}
      />
      {!!mine.problem && <LocationProblem problem={mine.problem} onRetry={takeMyPosition} />}
      {!!mine.fix?.accuracyM && (
        <Text variant="label" tone="secondary">
          Your position was accurate to {formatDistance(mine.fix.accuracyM)}.
        </Text>
      )}
      <TextField
        label="Paste coordinates"
        placeholder="Such as 1.2903, 103.852"
        hint={
          pasted && !parseCoordinates(pasted)
            ? 'Give latitude and longitude in decimal degrees, such as 1.2903, 103.852.'
            : 'Most map apps copy them when you press and hold a place.'
        }
        autoCorrect={false}
        value={pasted}
        onChange={paste}
      />
      <Grid minWidth={130} gap="lg">
        <NumberField label="Latitude" required signed precise {...field('lat')} />
        <NumberField label="Longitude" required signed precise {...field('lng')} />
      </Grid>
      <NumberField
        label="Radius"
        required
        integer
        suffix="m"
        hint="Up to 50 m more is forgiven when a phone is unsure of its position."
        {...field('radius')}
      />
    </Stack>
  );
}
