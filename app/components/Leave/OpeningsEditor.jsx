import { useState } from 'react';
import { openingsSchema } from '../../../core/leave/schemas';
import { SPACING } from '../../constants';
import useDebounced from '../../hooks/useDebounced';
import useForm from '../../hooks/useForm';
import useUnsavedPrompt, { confirmDiscard } from '../../hooks/useUnsavedPrompt';
import { useGiveOpeningsMutation, useOpeningsInfiniteQuery } from '../../services/api/leave';
import { dotted, formatDate } from '../../utils/format';
import { BOOKED_IS_NOT_TAKEN, NOBODY_MATCHES, OWN_CHANGE_WAITS, typeOptions } from '../../utils/leaveText';
import { toNumber } from '../../utils/numberText';
import { showToast } from '../../utils/toast';
import {
  Button,
  CheckField,
  Chips,
  ChoiceField,
  FormError,
  itemsOf,
  NumberField,
  QueryList,
  Screen,
  SearchField,
  Stack,
  Text,
} from '../common';

const MEASURES = [
  { value: 'daysLeft', label: 'Days left today' },
  { value: 'daysTaken', label: 'Days already taken' },
];

const NOBODY_ELSE = 'Nobody else has taken any';

const ROW = { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md };

const typedIn = ({ figures }) => Object.entries(figures).filter(([, text]) => text);

const describeNow = ({ employeeNumber, daysLeft, given }) =>
  dotted([
    employeeNumber,
    `${daysLeft} left as it stands`,
    given ? `last given on ${formatDate(given.on)}` : 'no figure given',
  ]);

// Where each person stood in one type when the company began to keep it here.
export default function OpeningsEditor({ type, types, onChooseType, onSaved }) {
  const [search, setSearch] = useState('');
  const query = useOpeningsInfiniteQuery({ leaveTypeId: type.id, search: useDebounced(search) });
  const [give] = useGiveOpeningsMutation();
  const form = useForm({
    initialValues: { measure: 'daysLeft', figures: {}, complete: false },
    subject: type.id,
    schema: openingsSchema,
    toBody: (values) => ({
      leaveTypeId: type.id,
      entries: typedIn(values).map(([employeeId, text]) => ({
        employeeId,
        [values.measure]: toNumber(text),
      })),
      complete: values.complete || typedIn(values).length === 0,
    }),
    async onSubmit(body, { idempotencyKey }) {
      const { waiting } = await give({ ...body, idempotencyKey }).unwrap();
      showToast({
        tone: 'success',
        title: `Starting balances of ${type.name} saved`,
        message: waiting ? OWN_CHANGE_WAITS : undefined,
      });
      onSaved();
    },
  });
  useUnsavedPrompt(form);

  const typedIds = typedIn(form.values).map(([id]) => id);
  const nobody = itemsOf(query.data).some(({ given }) => given) ? NOBODY_ELSE : 'Nobody has taken any';
  const errorFor = (id) => {
    const path = `entries.${typedIds.indexOf(id)}`;
    return form.errorOf(path) ?? form.errorOf(`${path}.${form.values.measure}`);
  };
  const chooseType = async (id) => {
    if (typedIds.length === 0 || (await confirmDiscard())) onChooseType(id);
  };

  return (
    <Screen
      width="form"
      footer={
        (typedIds.length > 0 || type.needsOpening) && (
          <>
            <FormError error={form.error} />
            {typedIds.length > 0 && type.needsOpening && (
              <CheckField label={NOBODY_ELSE} {...form.field('complete')} />
            )}
            <Button
              title={typedIds.length > 0 ? 'Save' : nobody}
              loading={form.submitting}
              onPress={form.submit}
            />
          </>
        )
      }
    >
      {types.length > 1 && (
        <Chips label="Leave type" options={typeOptions(types)} value={type.id} onChange={chooseType} />
      )}
      <Text tone="secondary">
        {type.name} that was taken this leave year, before it was kept here, would count as unused and could
        be carried over. Give a figure for each person who has taken some. For many people, use the staff
        import.
      </Text>
      <ChoiceField
        label="The figures are"
        required
        hint={`${type.earning === 'monthly' ? 'Days left are those earned by today and not yet taken. ' : ''}${BOOKED_IS_NOT_TAKEN}`}
        options={MEASURES}
        {...form.field('measure')}
      />
      <SearchField label="Search people" value={search} onChange={setSearch} />
      <QueryList
        query={query}
        renderItem={(person) => (
          <Stack style={ROW}>
            <NumberField
              label={person.fullName}
              hint={describeNow(person)}
              signed={form.values.measure === 'daysLeft'}
              suffix={form.values.measure === 'daysLeft' ? 'left' : 'taken'}
              {...form.field(`figures.${person.id}`)}
              value={form.values.figures[person.id] ?? ''}
              error={errorFor(person.id)}
              onSubmitEditing={undefined}
            />
          </Stack>
        )}
        empty={NOBODY_MATCHES}
      />
    </Screen>
  );
}
