import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import useTemplateBuilder from '../../hooks/claims/useTemplateBuilder';
import useHeader from '../../hooks/useHeader';
import useLayout from '../../hooks/useLayout';
import { Button, Columns, FormError, Screen, SegmentedControl } from '../common';
import BuilderSettings from './BuilderSettings';
import TemplatePreview from './TemplatePreview';

const VIEWS = [
  { value: 'edit', label: 'Edit' },
  { value: 'preview', label: 'Preview' },
];

export default function Builder({ source }) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [view, setView] = useState('edit');
  const builder = useTemplateBuilder(source);
  const { form, currency } = builder;
  const { id } = source;

  useHeader({
    title: id ? 'Edit template' : 'New template',
    actions: id && [
      {
        icon: 'copy-outline',
        label: 'Duplicate',
        onPress: () => navigation.replace('TemplateBuilder', { copyOf: id }),
      },
      {
        icon: 'time-outline',
        label: 'History',
        onPress: () => navigation.navigate('TemplateHistory', { id }),
      },
    ],
  });

  // Typing in the builder never waits for the preview to be drawn.
  const previewed = useDeferredValue(form.values);
  const preview = useMemo(
    () => <TemplatePreview values={previewed} currency={currency} />,
    [previewed, currency],
  );

  const save = () => {
    setView('edit');
    builder.submit();
  };
  const footer = (
    <>
      <FormError error={form.error} />
      <Button
        title={id ? `Save as version ${source.version + 1}` : 'Save template'}
        loading={form.submitting}
        disabled={Boolean(id) && !form.dirty}
        onPress={save}
      />
    </>
  );

  return (
    <Screen gap="lg" footer={footer}>
      {!isWide && <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />}
      <Columns>
        {(isWide || view === 'edit') && <BuilderSettings builder={builder} canRetire={Boolean(id)} />}
        {(isWide || view === 'preview') && preview}
      </Columns>
    </Screen>
  );
}
