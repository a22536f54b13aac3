import {
  Banner,
  Button,
  Card,
  CheckField,
  EmptyState,
  Grid,
  QueryView,
  Screen,
  SelectField,
  Text,
} from '../../components/common';
import YearPager from '../../components/Leave/YearPager';
import GroupField from '../../components/Terms/GroupField';
import usePublicHolidays from '../../hooks/leave/usePublicHolidays';
import { dotted, formatLongDate } from '../../utils/format';
import { HOLIDAY_PARTS } from '../../utils/terms';

const describeRow = ({ date, part, isAdded, suggested, estimated }) =>
  dotted([
    formatLongDate(date),
    isAdded && 'already a holiday',
    part ? HOLIDAY_PARTS[part].toLowerCase() : !suggested && 'banks only',
    estimated && 'an estimate, until the moon is sighted',
  ]);

export default function PublicHolidays() {
  const {
    year,
    setYear,
    countries,
    countryField,
    regionField,
    audienceField,
    suggestions,
    rows,
    saveButton,
  } = usePublicHolidays();

  const missing = suggestions.currentData?.missing ?? [];

  const drawRows = () =>
    rows.length === 0 ? (
      <EmptyState title={`No holidays are known for ${year}`} message="Add them by hand instead." />
    ) : (
      <Card divided>
        {rows.map((row) => (
          <CheckField
            key={row.key}
            label={row.name}
            hint={describeRow(row)}
            value={row.isTicked}
            disabled={row.isAdded}
            onChange={row.toggle}
          />
        ))}
      </Card>
    );

  return (
    <Screen width="form" footer={<Button {...saveButton} />}>
      <YearPager year={year} onChange={setYear} />
      <QueryView query={countries}>
        {() => (
          <Grid minWidth={200}>
            <SelectField label="Country" required {...countryField} />
            {regionField.options.length > 0 && (
              <SelectField
                label="State or province"
                placeholder="Whole country"
                hint="Choose yours, or holidays that differ by area are left out."
                {...regionField}
              />
            )}
          </Grid>
        )}
      </QueryView>
      <GroupField
        label="Add them for"
        placeholder="Everyone"
        hint="Everyone includes every region. If your head office has holidays of its own, make it a region too."
        {...audienceField}
      />
      {missing.length > 0 && (
        <Banner
          tone="warning"
          title={`This list is not complete for ${year}`}
          message={`It has no date for ${missing.join(', ')}. Add those that you observe by hand.`}
        />
      )}
      {!!countryField.value && <QueryView query={suggestions}>{drawRows}</QueryView>}
      <Text variant="caption" tone="secondary">
        Check these against the official list: dates that follow the moon or a decree can move. The data is
        from the date-holidays project, under CC BY-SA 4.0.
      </Text>
    </Screen>
  );
}
