import CheckField from './CheckField';

export default function SwitchField(props) {
  return <CheckField role="switch" {...props} />;
}
