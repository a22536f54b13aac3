import useClockReading from '../../hooks/useClockReading';
import { capitalised, dotted, formatAge } from '../../utils/format';
import { ListRow, StatusPill } from '../common';
import kinds from './kinds';

export default function NoticeRow({ notice, onPress }) {
  const age = useClockReading(() => formatAge(notice.createdAt));
  const { kind, title, readAt, needsAction, decision } = notice;
  return (
    <ListRow
      icon={decision === 'rejected' ? 'close-circle-outline' : (kinds[kind]?.icon ?? 'notifications-outline')}
      tone={readAt ? 'neutral' : 'accent'}
      title={title}
      subtitle={dotted([capitalised(`${age} ago`), needsAction === false && 'No longer needs action'])}
      trailing={!readAt && <StatusPill label="New" tone="accent" icon="ellipse" />}
      onPress={onPress}
    />
  );
}
