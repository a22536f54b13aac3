import { StyleSheet, View } from 'react-native';
import { HEIGHT, SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import useTheme from '../../hooks/useTheme';
import { dotted } from '../../utils/format';
import { roleName, standingOf } from '../../utils/peopleWording';
import { describeWeek } from '../../utils/terms';
import { Avatar, ListRow, Stack, StatusPill, Text, Touchable } from '../common';
import Mark from '../common/Mark';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  row: { minHeight: HEIGHT.field, paddingVertical: SPACING.sm, outlineOffset: -6 },
  heading: { marginBottom: -SPACING.sm },
  leading: { width: 40, alignItems: 'center' },
  name: { flex: 2 },
  cell: { flex: 1 },
  standing: { width: 150, alignItems: 'flex-start' },
});

/** The table's columns after the name. A company without regions or departments has no column for them. */
export const columnsOf = ({ regionId, departmentId, nameOf }) =>
  [
    departmentId.length > 0 && { title: 'Department', textOf: (one) => nameOf(one.departmentId) },
    regionId.length > 0 && { title: 'Region', textOf: (one) => nameOf(one.regionId) },
    { title: 'Schedule', textOf: (one) => describeWeek(one, nameOf) },
    { title: 'Manager', textOf: (one) => one.approverName },
  ].filter(Boolean);

export function EmployeeTableHeading({ columns }) {
  const heading = (title, style) => (
    <Text key={title} variant="label" tone="secondary" style={style}>
      {title}
    </Text>
  );
  return (
    <View aria-hidden style={[styles.line, styles.heading]}>
      <View style={styles.leading} />
      {heading('Name', styles.name)}
      {columns.map(({ title }) => heading(title, styles.cell))}
      {heading('Status', styles.standing)}
    </View>
  );
}

// A row of the table at desktop width, and of a list on a phone. Where `checked` is given, it is a checkbox.
export default function EmployeeRow({ employee, columns, checked, onPress }) {
  const { isWide } = useLayout();
  const { colors } = useTheme();
  const { fullName, employeeNumber, role, email } = employee;
  const standing = standingOf(employee);
  const pill = standing && <StatusPill {...standing} />;
  const subtitle = dotted([employeeNumber, role !== 'employee' && roleName(role), email]);
  const isCheckbox = checked !== undefined;
  const press = { onPress, ...(isCheckbox && { role: 'checkbox', 'aria-checked': checked }) };
  const leading = (
    <View style={styles.leading}>{isCheckbox ? <Mark checked={checked} /> : <Avatar name={fullName} />}</View>
  );

  if (!isWide) {
    return (
      <ListRow leading={leading} title={fullName} subtitle={subtitle} chevron={!isCheckbox} {...press}>
        {pill}
      </ListRow>
    );
  }
  return (
    <Touchable
      shrink={false}
      activeStyle={{ backgroundColor: colors.field }}
      style={[styles.line, styles.row]}
      {...press}
    >
      {leading}
      <Stack gap="xxs" style={styles.name}>
        <Text variant="strong">{fullName}</Text>
        <Text variant="label" tone="secondary">
          {subtitle}
        </Text>
      </Stack>
      {columns.map(({ title, textOf }) => (
        <Text key={title} tone={textOf(employee) ? undefined : 'secondary'} style={styles.cell}>
          {textOf(employee) ?? '—'}
        </Text>
      ))}
      <View style={styles.standing}>{pill}</View>
    </Touchable>
  );
}
