import { SwitchField } from '../common';

export default function InUseField(props) {
  return (
    <SwitchField
      label="In use"
      hint="Turn off to retire it. Those who have it keep it until you move them."
      {...props}
    />
  );
}
