import { memo } from 'react';
import MomentField from './MomentField';

// `value` is HH:mm; empty is ''.
function TimeField(props) {
  return <MomentField mode="time" {...props} />;
}

export default memo(TimeField);
