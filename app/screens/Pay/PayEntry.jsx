import {
  Banner,
  Button,
  Card,
  Columns,
  FormError,
  Pager,
  QueryView,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/common';
import { FilePreview } from '../../components/Files';
import EmployeePicker from '../../components/People/EmployeePicker';
import useEntryReview from '../../hooks/pay/useEntryReview';
import { HAS_SHORTCUTS } from '../../hooks/pay/useShortcuts';
import useHeader from '../../hooks/useHeader';
import useLayout from '../../hooks/useLayout';
import useRefreshInView from '../../hooks/useRefreshInView';
import { fetchEntryLink, usePayEntryQuery } from '../../services/api/pay';
import { entrySource, isAboutSeveral, proofOf, REVIEW_GROUP_NAMES } from '../../utils/pay';

const PAGES_OFFERED = 24;

function Verdict({ entry }) {
  const { employee, problem, group } = entry;
  if (group === 'dropped')
    return <Banner tone="neutral" title="Dropped" message="Nobody gets it, unless you assign it." />;
  if (employee) {
    return (
      <>
        <Banner tone={entry.proof ? 'success' : 'info'} title={employee.fullName} message={proofOf(entry)} />
        {!!problem && <Banner tone="warning" message={problem} />}
      </>
    );
  }
  return isAboutSeveral(entry) ? (
    <Banner tone="danger" title="Held back" message={`${problem} Whoever gets it can read all of it.`} />
  ) : (
    <Banner tone="warning" title="Held back" message={problem} />
  );
}

function Pages({ pages, takeOut }) {
  // A stray page of a long file is at its start or its end.
  const offered = pages.filter((_, index) => Math.min(index, pages.length - 1 - index) < PAGES_OFFERED / 2);
  return (
    <Card>
      <Text variant="strong">Does a page not belong?</Text>
      <Row wrap gap="sm">
        {offered.map((page) => (
          <Button
            key={page}
            title={`Take out page ${page}`}
            variant="outline"
            size="small"
            onPress={() => takeOut.run(page)}
          />
        ))}
      </Row>
    </Card>
  );
}

function EntryReview({ id, entry, show, onPoint }) {
  const { form, known, drop, takeOut, previous, next } = useEntryReview(id, entry);
  const { isWide } = useLayout();
  const { place, count } = entry.walk;
  const isConfirming = entry.employeeId === form.values.employeeId;

  const preview = (
    <FilePreview
      key={entry.pages.join()}
      label={entrySource(entry)}
      height={isWide ? 640 : 360}
      fetchLink={() => fetchEntryLink(id, entry.id)}
    />
  );

  return (
    <Screen
      footer={
        <>
          <FormError error={form.error} />
          <Row>
            <Button
              title="Drop"
              variant="outline"
              tone="danger"
              loading={drop.isRunning}
              onPress={drop.run}
              style={{ flex: 1 }}
            />
            <Button
              title={isConfirming ? 'Looks right' : 'Assign'}
              loading={form.submitting}
              onPress={form.submit}
              style={{ flex: 2 }}
            />
          </Row>
        </>
      }
    >
      <Columns weights={isWide ? [3, 2] : []}>
        {isWide && preview}
        <Stack>
          <Pager
            title={`${REVIEW_GROUP_NAMES[show] ?? 'Entry'} ${place} of ${count}`}
            unit="entry"
            onPrevious={previous}
            onNext={next}
          />
          <Verdict entry={entry} />
          {!isWide && preview}
          <Card>
            <EmployeePicker
              label="Whose is it?"
              required
              includeLeavers
              known={[known]}
              {...form.field('employeeId')}
            />
            {!entry.proof && (
              <Button
                title="Point at the number and name"
                icon="locate-outline"
                variant="tinted"
                size="small"
                onPress={onPoint}
              />
            )}
          </Card>
          {entry.pages.length > 1 && <Pages pages={entry.pages} takeOut={takeOut} />}
          {HAS_SHORTCUTS && isWide && (
            <Text variant="caption" tone="secondary">
              Keys: ← and → move, Ctrl+Enter assigns, Delete drops.
            </Text>
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}

// One entry of a batch, with its page beside the person, on a walk through the group `show`.
export default function PayEntry({ navigation, route }) {
  const { id, entryId, show } = route.params;
  const query = usePayEntryQuery({ id, entryId, show });
  const entry = query.currentData;
  useRefreshInView(query);
  useHeader({ title: entry && entrySource(entry) });

  if (!entry) {
    return (
      <Screen>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const point = () => navigation.navigate('PayLayout', { id, entryId });
  return <EntryReview key={entry.id} id={id} entry={entry} show={show} onPoint={point} />;
}
