// What the rows leave for the admin to settle. An answer reads the file again at once, but for the `typedDates`.
import { firstFew } from '../../../core/common/lists';
import { ALWAYS } from '../../../core/company/rules/terms';
import { plural } from '../../utils/format';
import { BOOKED_IS_NOT_TAKEN } from '../../utils/leaveText';
import { Card, CheckField, ChoiceField, DateField } from '../common';

const DATE_ORDERS = [
  { value: 'dmy', label: 'Day first: 3 April' },
  { value: 'mdy', label: 'Month first: 4 March' },
];

export default function ImportQuestions({ preview, options, choose, typedDates, onTypeDate }) {
  const { counts, columns, needsDateOrder, newDepartments, effectiveFrom } = preview;
  const questions = [
    (needsDateOrder || options.dateOrder) && (
      <ChoiceField
        key="dateOrder"
        label="How is 03/04 meant in this file?"
        options={DATE_ORDERS}
        value={options.dateOrder}
        onChange={(dateOrder) => choose({ dateOrder })}
      />
    ),
    columns.some(({ field, samples }) => field?.startsWith('left:') && samples.length > 0) && (
      <DateField
        key="daysLeftOn"
        label="The days left are as of"
        hint={BOOKED_IS_NOT_TAKEN}
        value={typedDates.daysLeftOn ?? options.daysLeftOn ?? ''}
        onChange={(daysLeftOn) => onTypeDate({ daysLeftOn })}
      />
    ),
    newDepartments.length > 0 && (
      <CheckField
        key="createDepartments"
        label={`Create ${plural(newDepartments.length, 'department')}`}
        hint={firstFew(newDepartments, 30).join(', ')}
        value={options.createDepartments}
        onChange={(createDepartments) => choose({ createDepartments })}
      />
    ),
    effectiveFrom && effectiveFrom !== ALWAYS && (
      <DateField
        key="effectiveFrom"
        label="Changes of department, region and working time hold from"
        hint="Leave that is already booked keeps its days."
        value={typedDates.effectiveFrom ?? effectiveFrom}
        onChange={(date) => onTypeDate({ effectiveFrom: date })}
      />
    ),
    (counts.kept > 0 || options.overwrite) && (
      <ChoiceField
        key="overwrite"
        label="Some values were changed here since the last import"
        options={[
          { value: 'keep', label: 'Keep those changes' },
          { value: 'overwrite', label: 'Use the file’s values' },
        ]}
        value={options.overwrite ? 'overwrite' : 'keep'}
        onChange={(value) => choose({ overwrite: value === 'overwrite' })}
      />
    ),
  ].filter(Boolean);
  return questions.length > 0 ? <Card gap="lg">{questions}</Card> : null;
}
