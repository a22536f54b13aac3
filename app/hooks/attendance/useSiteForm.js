import { useNavigation } from '@react-navigation/native';
import { firstFew } from '../../../core/common/lists';
import { newSiteSchema } from '../../../core/company/schemas';
import { useSaveSiteMutation } from '../../services/api/attendance';
import { useDryRunMutation } from '../../services/api/terms';
import { confirmOrStay } from '../../utils/confirm';
import { plural } from '../../utils/format';
import { toNumber } from '../../utils/numberText';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';

const NAMES_SHOWN = 20;

const NEW_SITE = { name: '', lat: '', lng: '', radiusM: 100, selfieRequired: false, active: true };

export default function useSiteForm(site) {
  const navigation = useNavigation();
  const [saveSite] = useSaveSiteMutation();
  const [dryRun] = useDryRunMutation();
  const { name, lat, lng, radiusM, selfieRequired, active } = site ?? NEW_SITE;

  async function confirmRetiring() {
    const request = { method: 'PATCH', url: `/sites/${site.id}`, body: { active: false } };
    const names = (await dryRun(request).unwrap()).leftWithoutSite.map(({ fullName }) => fullName);
    if (names.length === 0) return;
    await confirmOrStay({
      title: `This is the only site of ${plural(names.length, 'person', 'people')}`,
      message: `${firstFew(names, NAMES_SHOWN).join(', ')} will have no site to clock at until you give them another.`,
      confirmLabel: 'Retire site',
      tone: 'danger',
    });
  }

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
      if (site && changes.active === false) await confirmRetiring();
      await saveSite(site ? { ...changes, id: site.id } : { ...body, idempotencyKey }).unwrap();
      showToast({ title: site ? 'Site saved' : 'Site added' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);
  return form;
}
