import { useNavigation } from '@react-navigation/native';
import { newSiteSchema } from '../../../core/company/schemas';
import { useSaveSiteMutation } from '../../services/api/attendance';
import { toNumber } from '../../utils/numberText';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

const NEW_SITE = { name: '', lat: '', lng: '', radiusM: 100, selfieRequired: false, active: true };

export default function useSiteForm(site) {
  const navigation = useNavigation();
  const [saveSite] = useSaveSiteMutation();
  const { name, lat, lng, radiusM, selfieRequired, active } = site ?? NEW_SITE;

  const form = useForm({
    initialValues: {
      name,
      lat: String(lat),
      lng: String(lng),
      radiusM: String(radiusM),
      selfieRequired,
      active,
    },
    isEdit: Boolean(site),
    schema: newSiteSchema,
    toBody: (values) => ({
      ...values,
      lat: toNumber(values.lat),
      lng: toNumber(values.lng),
      radiusM: toNumber(values.radiusM),
    }),
    async onSubmit(body, { idempotencyKey, changes }) {
      await saveSite(site ? { ...changes, id: site.id } : { ...body, idempotencyKey }).unwrap();
      showToast({ title: site ? 'Site saved' : 'Site added' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);
  return form;
}
