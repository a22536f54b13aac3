import { useGetSettingsQuery } from '../../services/api/session';
import { useSaveGroupMutation } from '../../services/api/terms';
import { capitalised } from '../../utils/format';
import { showToast } from '../../utils/toast';
import useDatedForm from './useDatedForm';

/** Edits `group` or, without one, adds a region, department or schedule: `what`. The rest is `useDatedForm`'s. */
export default function useGroupForm({ what, group, datedFields = [], recounts, onSaved, ...options }) {
  const [save] = useSaveGroupMutation();
  const { data: settings } = useGetSettingsQuery();
  const path = `/${what}s`;
  return useDatedForm({
    ...options,
    subject: group?.id,
    isEdit: Boolean(group),
    datedFields: settings?.hasHistory === false ? [] : datedFields,
    recountsAt: recounts && group && `${path}/${group.id}`,
    async onSubmit(body, { idempotencyKey, changes }) {
      await save(group ? { path, id: group.id, ...changes } : { path, idempotencyKey, ...body }).unwrap();
      showToast({ title: `${capitalised(what)} ${group ? 'saved' : 'added'}` });
      onSaved();
    },
  });
}
