import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  FormError,
  QueryView,
  Row,
  Screen,
  SegmentedControl,
  Stack,
  Text,
  Touchable,
} from '../../components/common';
import { FilePreview } from '../../components/Files';
import { HEIGHT, RADIUS, SPACING } from '../../constants';
import usePointing from '../../hooks/pay/usePointing';
import useLayout from '../../hooks/useLayout';
import useTheme from '../../hooks/useTheme';
import { fetchEntryLink, usePayEntryTextQuery } from '../../services/api/pay';

const TARGETS = [
  { value: 'number', label: '1. Number or email' },
  { value: 'name', label: '2. Name' },
];

const PROMPTS = {
  number: 'Tap the person’s employee number or email: the value itself, not its caption.',
  name: 'Tap their name. Where the surname and the first name are in two boxes, tap both.',
};

const styles = StyleSheet.create({
  cell: {
    minHeight: HEIGHT.target,
    minWidth: HEIGHT.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});

function Cell({ text, marks, onPress }) {
  const { colors } = useTheme();
  const isMarked = marks !== '';
  const look = isMarked
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.field, borderColor: colors.field };
  return (
    <Touchable selected={isMarked} onPress={onPress} style={[styles.cell, look]}>
      {isMarked && (
        <Text variant="caption" tone="accent">
          {marks}
        </Text>
      )}
      <Text variant="label">{text}</Text>
    </Touchable>
  );
}

/** The page's text, line by line as it is printed, in pieces large enough to tap. */
function PageText({ rows, values: { number, name }, onTap }) {
  const marksOf = (index) =>
    [index === number && 'Number', name.includes(index) && 'Name'].filter(Boolean).join(' and ');
  return (
    <Card gap="sm">
      {rows.length === 0 && (
        <EmptyState
          compact
          icon="scan-outline"
          title="This page has no text"
          message="It is a scan, or needs a password. Point on another page, or assign this one yourself."
        />
      )}
      {rows.map((cells) => (
        <Row key={cells[0].index} wrap gap="sm">
          {cells.map(({ index, text }) => (
            <Cell key={index} text={text} marks={marksOf(index)} onPress={() => onTap(index)} />
          ))}
        </Row>
      ))}
    </Card>
  );
}

export default function PayLayout({ route }) {
  const { id, entryId } = route.params;
  const query = usePayEntryTextQuery({ id, entryId });
  const { form, target, setTarget, tap } = usePointing({ id, entryId });
  const { isWide } = useLayout();
  const preview = (
    <FilePreview label="the page" height={isWide ? 640 : 300} fetchLink={() => fetchEntryLink(id, entryId)} />
  );

  return (
    <Screen
      footer={
        <>
          <FormError error={form.error} />
          <Button title="Match again by these places" loading={form.submitting} onPress={form.submit} />
        </>
      }
    >
      <Columns>
        {isWide && preview}
        <Stack>
          <SegmentedControl label="What you point at" options={TARGETS} value={target} onChange={setTarget} />
          <Text variant="strong" aria-live="polite">
            {PROMPTS[target]}
          </Text>
          <QueryView query={query}>
            {({ rows }) => <PageText rows={rows} values={form.values} onTap={tap} />}
          </QueryView>
          <Text tone="secondary">
            The whole batch is matched afresh, which undoes what you assigned or dropped. The places are
            remembered for the next batch of this form.
          </Text>
          {!isWide && preview}
        </Stack>
      </Columns>
    </Screen>
  );
}
