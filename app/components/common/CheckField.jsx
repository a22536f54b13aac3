import { memo, useContext } from 'react';
import { SPACING } from '../../constants';
import { FlushRowsContext } from './contexts';
import Field from './Field';
import OptionRow from './OptionRow';
import useField from './useField';

const FLUSH = { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm };

function CheckField({ role = 'checkbox', value, onChange, hint, ...props }) {
  const { frame, naming, ref } = useField(props);
  const flush = useContext(FlushRowsContext);
  return (
    <Field {...frame} label={undefined} style={[flush && FLUSH, props.style]}>
      <OptionRow
        {...naming}
        ref={ref}
        role={role}
        label={props.label}
        description={hint}
        checked={!!value}
        disabled={props.disabled}
        onPress={() => onChange(!value)}
      />
    </Field>
  );
}

export default memo(CheckField);
