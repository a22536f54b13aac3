import { useEffect, useRef } from 'react';
import { settingsSchema } from '../../../core/company/schemas';
import { useUpdateSettingsMutation } from '../../services/api/session';
import { toNumber } from '../../utils/numberText';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

const valuesOf = (settings) => ({
  ...Object.fromEntries(Object.keys(settingsSchema.fields).map((name) => [name, settings[name]])),
  graceMinutes: String(settings.graceMinutes),
});

export default function useSettingsForm(settings) {
  const [update] = useUpdateSettingsMutation();
  const form = useForm({
    initialValues: valuesOf(settings),
    schema: settingsSchema,
    toBody: (values) => ({ ...values, graceMinutes: toNumber(values.graceMinutes) }),
    validate: ({ graceMinutes }) => ({
      graceMinutes: graceMinutes === '' && 'Enter the minutes, or 0 for none.',
    }),
    async onSubmit(body) {
      await update(body).unwrap();
      showToast({ title: 'Settings saved' });
    },
  });
  useUnsavedPrompt(form);

  // The form opens on the cached settings, and must not write those back over newer ones.
  const shown = useRef(settings);
  useEffect(() => {
    if (shown.current === settings) return;
    shown.current = settings;
    if (!form.dirty) form.reset(valuesOf(settings));
  });

  return form;
}
