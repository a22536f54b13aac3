import { settingsSchema } from '../../../core/company/schemas';
import { useUpdateSettingsMutation } from '../../services/api/session';
import { confirmOrStay } from '../../utils/confirm';
import { toNumber } from '../../utils/numberText';
import { warnOfDeletion } from '../../utils/privacy';
import { showToast } from '../../utils/toast';
import useDatedForm from '../terms/useDatedForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

const valuesOf = (settings) => ({
  ...Object.fromEntries(Object.keys(settingsSchema.fields).map((name) => [name, settings[name]])),
  graceMinutes: String(settings.graceMinutes),
});

export default function useSettingsForm(settings) {
  const [update] = useUpdateSettingsMutation();
  const form = useDatedForm({
    initialValues: valuesOf(settings),
    isEdit: true,
    datedFields: settings.hasHistory === false ? [] : ['timezone', 'workdays', 'workStart'],
    recountsAt: '/settings',
    schema: settingsSchema,
    toBody: (values) => ({ ...values, graceMinutes: toNumber(values.graceMinutes) }),
    validate: ({ graceMinutes }) => ({
      graceMinutes: graceMinutes === '' && 'Enter the minutes, or 0 for none.',
    }),
    async onSubmit(_body, { changes }) {
      const message = warnOfDeletion(settings, changes);
      if (message)
        await confirmOrStay({
          title: 'Delete older records?',
          message,
          confirmLabel: 'Save and delete',
          tone: 'danger',
        });
      await update(changes).unwrap();
      showToast({ title: 'Settings saved' });
    },
  });
  useUnsavedPrompt(form);
  return form;
}
