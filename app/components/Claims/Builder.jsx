import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import useTemplateBuilder from '../../hooks/claims/useTemplateBuilder';
import useHeader from '../../hooks/useHeader';
import BuilderScreen from '../CustomFields/BuilderScreen';
import BuilderSettings from './BuilderSettings';
import TemplatePreview from './TemplatePreview';

export default function Builder({ source }) {
  const navigation = useNavigation();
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

  const saveTitle = id ? `Save as version ${source.version + 1}` : 'Save template';
  return (
    <BuilderScreen {...{ builder, saveTitle, preview }} isEdit={Boolean(id)}>
      <BuilderSettings builder={builder} canRetire={Boolean(id)} />
    </BuilderScreen>
  );
}
