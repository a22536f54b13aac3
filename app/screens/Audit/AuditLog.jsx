import { useState } from 'react';
import { dateAtOffset } from '../../../core/common/dates';
import AuditRow from '../../components/Audit/AuditRow';
import { Grid, QueryList, Screen, SelectField } from '../../components/common';
import EmployeePicker from '../../components/People/EmployeePicker';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useAuditLogInfiniteQuery } from '../../services/api/audit';
import { AUDIT_KINDS } from '../../utils/audit';
import { formatLongDate, formatTime } from '../../utils/format';

const KIND_OPTIONS = Object.entries(AUDIT_KINDS).map(([value, { label }]) => ({ value, label }));

export default function AuditLog() {
  const { utcOffsetMinutes } = useCompanyTime();
  const [personId, setPersonId] = useState('');
  const [kind, setKind] = useState('');

  return (
    <Screen scroll={false} width="form">
      <Grid>
        <EmployeePicker
          label="Person"
          placeholder="Everyone"
          includeLeavers
          value={personId}
          onChange={setPersonId}
        />
        <SelectField
          label="Kind"
          placeholder="Every kind"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      </Grid>
      <QueryList
        query={useAuditLogInfiniteQuery({ personId, kind })}
        sectionOf={({ at }) => formatLongDate(dateAtOffset(Date.parse(at), utcOffsetMinutes))}
        renderItem={(entry) => <AuditRow entry={entry} time={formatTime(entry.at, utcOffsetMinutes)} />}
        empty={{ icon: 'document-text-outline', title: 'No entries', message: 'Try another person or kind.' }}
      />
    </Screen>
  );
}
