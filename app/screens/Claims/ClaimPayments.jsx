import { useState } from 'react';
import ApprovedClaims from '../../components/Claims/ApprovedClaims';
import ExportList from '../../components/Claims/ExportList';
import { SegmentedControl } from '../../components/common';

const VIEWS = [
  { value: 'claims', label: 'Approved claims' },
  { value: 'exports', label: 'Exports' },
];

export default function ClaimPayments() {
  const [view, setView] = useState('claims');
  const switcher = <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />;
  return view === 'claims' ? (
    <ApprovedClaims switcher={switcher} />
  ) : (
    <ExportList switcher={switcher} onStart={() => setView('claims')} />
  );
}
