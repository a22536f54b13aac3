import {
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
import usePublicHolidays from '../../hooks/leave/usePublicHolidays';
import { formatLongDate } from '../../utils/format';

function describeRow({ date, isAdded, suggested }) {
  if (isAdded) return `${formatLongDate(date)} · already a holiday`;
  return suggested ? formatLongDate(date) : `${formatLongDate(date)} · banks only, or part of the day`;
}

export default function PublicHolidays() {
  const { year, setYear, countries, countryField, regionField, suggestions, rows, saveButton } =
    usePublicHolidays();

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
              <SelectField label="Region" placeholder="Whole country" {...regionField} />
            )}
          </Grid>
        )}
      </QueryView>
      {!!countryField.value && <QueryView query={suggestions}>{drawRows}</QueryView>}
      <Text variant="caption" tone="secondary">
        Check these against the official list: dates that follow the moon or a decree can move. The data is
        from the date-holidays project, under CC BY-SA 4.0.
      </Text>
    </Screen>
  );
}
