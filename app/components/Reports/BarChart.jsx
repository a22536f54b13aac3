import { StyleSheet, View } from 'react-native';
import { GROUPING_TITLES } from '../../../core/reports/rules/catalogue';
import useTheme from '../../hooks/useTheme';
import { formatNumber } from '../../utils/format';
import { formatFigure } from '../../utils/reports';
import { Card, Row, Stack, Text } from '../common';

const styles = StyleSheet.create({ bar: { height: 12, minWidth: 2, borderRadius: 4 } });

export default function BarChart({ report, chart: { by, figure: name, bars, otherCount } }) {
  const { tone } = useTheme();
  const figure = report.figures[name];
  const longest = Math.max(...bars.map(({ value }) => Math.abs(value))) || 1;
  return (
    <Card>
      <Text variant="heading" level={2}>
        {`${figure.title}, by ${GROUPING_TITLES[by].toLowerCase()}`}
      </Text>
      {bars.map((bar) => (
        <Stack key={bar.key} gap="xs">
          <Row wrap justify="space-between" style={{ rowGap: 0 }}>
            <Text variant="label">{bar.name}</Text>
            <Text variant="label">{formatFigure(figure, bar.value)}</Text>
          </Row>
          <View
            style={[
              styles.bar,
              {
                width: `${(Math.abs(bar.value) / longest) * 100}%`,
                backgroundColor: tone(bar.value < 0 ? 'danger' : 'accent').text,
              },
            ]}
          />
        </Stack>
      ))}
      {(otherCount > 0 || bars.length === 0) && (
        <Text variant="caption" tone="secondary">
          {otherCount > 0
            ? `The largest ${bars.length} of ${formatNumber(bars.length + otherCount)}`
            : 'None in this period'}
        </Text>
      )}
    </Card>
  );
}
