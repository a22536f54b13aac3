import { Button, Card, EmptyState, FormError, ListRow, Screen, Section } from '../common';
import { ExportButton } from '../Files';

const GUIDE = [
  {
    icon: 'person-add-outline',
    title: 'A new person needs a Full name and an Email',
    subtitle:
      'You can add Employee number, Phone, Date of birth, Join date, Role, Manager email, Sites and Address.',
  },
  {
    icon: 'calendar-outline',
    title: 'Leave has a column for each type',
    subtitle: 'One named Annual sets this year’s Annual days. Add your leave types and sites first.',
  },
  {
    icon: 'sync-outline',
    title: 'Importing again updates',
    subtitle: 'People are found by number or email, so nobody is doubled. An empty cell erases nothing.',
  },
];

export default function ImportStart({ busyWith, error, chooseFile }) {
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
        <Button title="Choose a file" loading={busyWith === 'reading'} onPress={chooseFile} />
        <ExportButton title="Download the template" variant="plain" url="/employees/import/template" />
      </Card>
      <Section title="How it is read">
        <Card divided>
          {GUIDE.map((line) => (
            <ListRow key={line.title} {...line} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
