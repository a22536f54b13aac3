import { useState } from 'react';
import { KIND_LABELS } from '../../../core/audit/rules';
import { dateAtOffset, isDate } from '../../../core/common/dates';
import AuditRow from '../../components/Audit/AuditRow';
import {
  Button,
  PeriodFields,
  QueryList,
  Row,
  Screen,
  SearchField,
  SelectField,
  Sheet,
  Stack,
  Text,
} from '../../components/common';
import { ExportButton } from '../../components/Files';
import EmployeePicker from '../../components/People/EmployeePicker';
import useCompanyTime from '../../hooks/useCompanyTime';
import useDebounced from '../../hooks/useDebounced';
import { useAuditLogInfiniteQuery } from '../../services/api/audit';
import { formatInstant, formatLongDate, formatTime } from '../../utils/format';

const KIND_OPTIONS = Object.entries(KIND_LABELS).map(([value, label]) => ({ value, label }));
const NO_FILTERS = { personId: '', kind: '', from: '', to: '' };

const onceWhole = (date) => (isDate(date) ? date : '');

function Filters({ filters, onChange }) {
  const bind = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  return (
    <>
      <EmployeePicker label="Person" placeholder="Everyone" includeLeavers {...bind('personId')} />
      <SelectField label="Kind" placeholder="Every kind" options={KIND_OPTIONS} {...bind('kind')} />
      <PeriodFields value={filters} onChange={onChange} />
    </>
  );
}

export default function AuditLog() {
  const { utcOffsetMinutes } = useCompanyTime();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setFiltering] = useState(false);
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const params = { ...filters, from: onceWhole(filters.from), to: onceWhole(filters.to), search };
  const query = useAuditLogInfiniteQuery(params);
  const filterCount = Object.values(filters).filter(Boolean).length;
  const searchedTo = query.currentData?.pages.at(-1).searchedTo;

  return (
    <Screen scroll={false} width="form">
      <Stack gap="sm">
        <Row wrap gap="sm">
          <Stack grow style={{ minWidth: 160 }}>
            <SearchField label="Search the log" value={typed} onChange={setTyped} />
          </Stack>
          <Button
            title={filterCount > 0 ? `Filters (${filterCount})` : 'Filters'}
            icon="options-outline"
            variant={filterCount > 0 ? 'tinted' : 'outline'}
            onPress={() => setFiltering(true)}
          />
        </Row>
        <Stack align="flex-end">
          <ExportButton size="small" url="/audit-log/export" params={params} />
        </Stack>
      </Stack>
      <QueryList
        query={query}
        sectionOf={({ at }) => formatLongDate(dateAtOffset(Date.parse(at), utcOffsetMinutes))}
        renderItem={(entry) => <AuditRow entry={entry} time={formatTime(entry.at, utcOffsetMinutes)} />}
        empty={{
          icon: 'document-text-outline',
          title: searchedTo ? 'Nothing found so far' : 'No entries',
          message: 'Try other words, dates, or another person or kind.',
        }}
        footer={
          !!searchedTo && (
            <Text tone="secondary" align="center">
              Searched back to {formatInstant(searchedTo, utcOffsetMinutes)}.
            </Text>
          )
        }
      />
      <Sheet
        visible={isFiltering}
        title="Filters"
        onClose={() => setFiltering(false)}
        footer={<Button title="Show entries" onPress={() => setFiltering(false)} />}
      >
        <Filters filters={filters} onChange={setFilters} />
        {filterCount > 0 && (
          <Button title="Clear filters" variant="plain" size="small" onPress={() => setFilters(NO_FILTERS)} />
        )}
      </Sheet>
    </Screen>
  );
}
