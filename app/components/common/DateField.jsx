import { memo } from 'react';
import MomentField from './MomentField';

// `value`, `min` and `max` are YYYY-MM-DD; empty is ''.
function DateField(props) {
  return <MomentField mode="date" {...props} />;
}

export default memo(DateField);
