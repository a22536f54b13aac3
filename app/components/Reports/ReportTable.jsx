import { StyleSheet } from 'react-native';
import { distinct } from '../../../core/common/lists';
import { GROUPING_TITLES } from '../../../core/reports/rules/catalogue';
import { HEIGHT, ICON_SIZE, RADIUS, SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import { dotted } from '../../utils/format';
import { formatFigure } from '../../utils/reports';
import { Card, Chips, Icon, ListRow, Row, Section, Text, Touchable, useTextScale } from '../common';

// In a narrower window a row shows the sorted figure, with the others in words below its name.
const COLUMNS_FROM = 1100;

const ORDERS = { asc: ['arrow-up', 'ascending'], desc: ['arrow-down', 'descending'] };

const ARROWS = { asc: '↑', desc: '↓' };

const styles = StyleSheet.create({
  // The headings end where the rows' figures do, before the chevron.
  headings: { paddingStart: SPACING.lg, paddingEnd: SPACING.lg + ICON_SIZE.sm + SPACING.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: HEIGHT.target,
    minWidth: HEIGHT.target,
    borderRadius: RADIUS.sm,
    outlineOffset: -2,
  },
  nameColumn: { flex: 1 },
  figureColumn: { width: 116, justifyContent: 'flex-end' },
});

function Heading({ title, direction, style, onPress }) {
  const [icon, order] = ORDERS[direction] ?? [];
  return (
    <Touchable
      aria-label={order ? `${title}, sorted ${order}` : `Sort by ${title}`}
      onPress={onPress}
      style={[styles.heading, style]}
    >
      <Text variant="label" tone={order ? 'accent' : 'secondary'}>
        {title}
      </Text>
      {!!icon && <Icon name={icon} size="xs" tone="accent" />}
    </Touchable>
  );
}

export default function ReportTable({
  report: { figures, main },
  page: { by, sort, direction },
  rows,
  onSort,
  onOpen,
}) {
  const hasColumns = useLayout().width >= COLUMNS_FROM * useTextScale();
  const names = Object.keys(figures);
  const leading = sort === 'name' ? main : sort;

  const titleOf = (name) => figures[name]?.title ?? GROUPING_TITLES[by];
  const sortBy = (name) => {
    const [first, second] = name === 'name' ? ['asc', 'desc'] : ['desc', 'asc'];
    onSort({ sort: name, direction: name === sort && direction === first ? second : first });
  };

  const cellsOf = (row) => {
    const shown = (name) => formatFigure(figures[name], row[name]);
    if (!hasColumns) {
      const others = names.filter((name) => name !== leading && Number(row[name]) !== 0);
      const words = others.map((name) => `${figures[name].title} ${shown(name)}`);
      return { subtitle: dotted([row.leaveTypeName, ...words]), value: shown(leading) };
    }
    return {
      subtitle: dotted([row.leaveTypeName, row.employeeNumber]),
      'aria-label': dotted([
        row.name,
        row.leaveTypeName,
        ...names.map((name) => `${figures[name].title} ${shown(name)}`),
      ]),
      trailing: (
        <Row gap="none">
          {names.map((name) => (
            <Text
              key={name}
              variant={name === leading ? 'strong' : 'body'}
              align="right"
              style={styles.figureColumn}
            >
              {shown(name)}
            </Text>
          ))}
        </Row>
      ),
    };
  };

  const lines = rows.map((row) => (
    <ListRow key={row.key} title={row.name} {...cellsOf(row)} onPress={() => onOpen(row)} />
  ));

  if (!hasColumns) {
    const options = distinct([main, 'name', ...names]).map((name) => ({
      value: name,
      label: name === sort ? `${titleOf(name)} ${ARROWS[direction]}` : titleOf(name),
    }));
    return (
      <Section title="Sorted by" gap="xs">
        <Chips label="Sort by" options={options} value={sort} onChange={sortBy} />
        <Card divided>{lines}</Card>
      </Section>
    );
  }
  return (
    <Card divided>
      <Row gap="none" style={styles.headings}>
        {['name', ...names].map((name) => (
          <Heading
            key={name}
            title={titleOf(name)}
            direction={name === sort && direction}
            style={name === 'name' ? styles.nameColumn : styles.figureColumn}
            onPress={() => sortBy(name)}
          />
        ))}
      </Row>
      {lines}
    </Card>
  );
}
