import { useState } from 'react';
import useLayout from '../../hooks/useLayout';
import { Button, Columns, FormError, Screen, SegmentedControl } from '../common';

const VIEWS = [
  { value: 'edit', label: 'Edit' },
  { value: 'preview', label: 'Preview' },
];

/** A builder's settings (children) beside their `preview`, or one at a time on a phone. */
export default function BuilderScreen({ builder, saveTitle, isEdit, preview, children }) {
  const { isWide } = useLayout();
  const [view, setView] = useState('edit');
  const { form } = builder;

  const save = () => {
    setView('edit');
    builder.submit();
  };
  const footer = (
    <>
      <FormError error={form.error} />
      <Button title={saveTitle} loading={form.submitting} disabled={isEdit && !form.dirty} onPress={save} />
    </>
  );

  return (
    <Screen gap="lg" footer={footer}>
      {!isWide && <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />}
      <Columns>
        {(isWide || view === 'edit') && children}
        {(isWide || view === 'preview') && preview}
      </Columns>
    </Screen>
  );
}
