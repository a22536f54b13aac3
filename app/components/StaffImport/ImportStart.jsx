import { Button, Card, EmptyState, FormError, ListRow, Screen, Section } from '../common';
import { ExportButton } from '../Files';

const GUIDE = [
  {
    icon: 'grid-outline',
    title: 'Use the sheet that you have',
    subtitle: 'You say what each column holds. A person needs a name, and an email or an employee number.',
  },
  {
    icon: 'calendar-outline',
    title: 'Add leave types, sites, regions and schedules first',
    subtitle: 'A leave column can hold this year’s days, a yearly figure, or the days left on a date.',
  },
  {
    icon: 'sync-outline',
    title: 'Importing again updates',
    subtitle: 'Nobody is doubled, an empty cell erases nothing, and what was changed here since is kept.',
  },
];

export default function ImportStart({ isBusy, error, chooseFile }) {
  return (
    <Screen width="form" gap="xxl">
      <Card>
        <EmptyState
          compact
          icon="cloud-upload-outline"
          title="Bring in a spreadsheet"
          message="CSV or Excel. You see what each row will do before anything is saved."
        />
        <FormError error={error} />
        <Button title="Choose a file" loading={isBusy} onPress={chooseFile} />
      </Card>
      <Section title="How it is read">
        <Card divided>
          {GUIDE.map((line) => (
            <ListRow key={line.title} {...line} />
          ))}
        </Card>
      </Section>
      <Section
        title="Start from a file"
        description="Edit your present staff in a spreadsheet, or fill in an empty one."
      >
        <Card>
          <ExportButton title="Export staff" url="/employees/export" />
          <ExportButton title="Template" url="/employees/import/template" />
        </Card>
      </Section>
    </Screen>
  );
}
