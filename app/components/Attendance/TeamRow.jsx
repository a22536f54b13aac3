import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import { describeFigures, describeLeave, formatSpan } from '../../utils/attendance';
import { dotted, formatMinutes } from '../../utils/format';
import { Avatar, ListRow } from '../common';
import { FileThumbnail } from '../Files';
import Flags from './Flags';
import Timeline from './Timeline';

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  beside: { width: '50%', padding: SPACING.lg },
  below: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

function describe(person) {
  const { openShift, pairs, leave, holiday, date } = person;
  const since = openShift && `Since ${openShift.inTime}${openShift.inDate === date ? '' : ' yesterday'}`;
  const times = since
    ? [since, openShift.siteName]
    : pairs.filter(({ status }) => status !== 'voided').map((pair) => formatSpan(pair));
  return dotted([...times, leave && describeLeave(leave), holiday, ...describeFigures(person)]);
}

export default function TeamRow({ person, axis }) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { employeeId, fullName, date, flags, minutes, proposedMinutes, selfies, timeline, tone } = person;
  const hasTimeline = Boolean(timeline.scheduled) || timeline.worked.length > 0;
  return (
    <View style={isWide && styles.wide}>
      <View style={isWide && styles.half}>
        <ListRow
          leading={<Avatar name={fullName} tone={tone} />}
          title={fullName}
          subtitle={describe(person)}
          value={minutes + proposedMinutes > 0 ? formatMinutes(minutes + proposedMinutes) : null}
          actions={
            selfies.length > 0 && <FileThumbnail fileId={selfies.at(-1)} label={`Selfie of ${fullName}`} />
          }
          onPress={() => navigation.navigate('Timesheet', { employeeId, week: date })}
        >
          <Flags
            flags={flags}
            lead={proposedMinutes > 0 && { status: 'pending', label: 'Awaiting review' }}
          />
        </ListRow>
      </View>
      {(hasTimeline || isWide) && (
        <Timeline timeline={timeline} axis={axis} style={isWide ? styles.beside : styles.below} />
      )}
    </View>
  );
}
