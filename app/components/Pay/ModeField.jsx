import { ChoiceField } from '../common';

const MODES = [
  { value: 'replace', label: 'Replace', description: 'The earlier one stays, marked as superseded' },
  {
    value: 'add',
    label: 'Add beside',
    description: 'Both stand, as for a second job, a bonus run or a W-2c',
  },
];

export default function ModeField(props) {
  return <ChoiceField required options={MODES} {...props} />;
}
