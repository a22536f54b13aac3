import { skipToken } from '@reduxjs/toolkit/query';
import { isBuiltIn, listsRelatives, particularsOf } from '../../../core/profile/rules';
import { Banner, Button, Card, FormError, Screen, Text } from '../../components/common';
import { AttachmentField } from '../../components/Files';
import Opening from '../../components/Opening';
import ChangeField from '../../components/Profile/ChangeField';
import RelativeRow from '../../components/Profile/RelativeRow';
import useChangeForm from '../../hooks/profile/useChangeForm';
import useHeader from '../../hooks/useHeader';
import { useProfileChangeQuery, useProfileQuery } from '../../services/api/profile';
import { actionTitle, SECTIONS } from '../../utils/profile';
import NotFound from '../Account/NotFound';

function Form({ fullName, ...props }) {
  const { section, ownSection, current, earlier, employeeId } = props;
  const { form, fields, partsOf, remove, canRemove, isRemovingAgain } = useChangeForm(props);
  const action = current ? 'edit' : 'add';
  useHeader({ title: ownSection?.name ?? actionTitle(section, isRemovingAgain ? 'remove' : action) });

  return (
    <Screen
      width="form"
      footer={
        <>
          <FormError error={form.error} />
          <Button
            title={employeeId ? 'Save change' : 'Send for approval'}
            loading={form.submitting}
            onPress={() => form.submit(isRemovingAgain ? 'remove' : undefined)}
          />
        </>
      }
    >
      {earlier?.status === 'rejected' ? (
        <Banner tone="warning" title="Why this was rejected" message={earlier.remark} />
      ) : (
        <Text tone="secondary">
          {employeeId
            ? `This changes the record of ${fullName} at once. They can see that you entered it.`
            : 'Your record changes once the request is approved.'}
        </Text>
      )}
      <Card gap="lg">
        {isRemovingAgain ? (
          <RelativeRow section={section} row={current} />
        ) : (
          fields.map((field) => <ChangeField key={field.key} {...{ section, field }} {...partsOf(field)} />)
        )}
        <AttachmentField
          label="Supporting document"
          required={ownSection?.proofRequired && !employeeId}
          {...form.field('attachment')}
        />
      </Card>
      {canRemove && !isRemovingAgain && (
        <Button
          title={actionTitle(section, 'remove')}
          variant="plain"
          tone="danger"
          icon="trash-outline"
          onPress={remove}
        />
      )}
    </Screen>
  );
}

function findCurrent(profile, section, rowId) {
  if (section === 'particulars') return particularsOf(profile);
  return profile[SECTIONS[section].key].find(({ id }) => id === rowId);
}

// `rowId` edits a contact or family member, `from` sends an earlier request again, and with `employeeId` an admin
// enters the change for that person.
export default function ProfileChangeForm({ route, ...screen }) {
  const { section, from, employeeId } = route.params;
  const rowId = listsRelatives(section) ? route.params.rowId : undefined;
  const profileQuery = useProfileQuery(employeeId);
  const earlierQuery = useProfileChangeQuery(from ?? skipToken);
  const profile = profileQuery.currentData;
  const earlier = earlierQuery.currentData;

  if (!profile || (from && !earlier)) return <Opening query={profile ? earlierQuery : profileQuery} />;
  const { fullName, pendingChanges } = profile;
  const ownSection = profile.sections?.find(({ id }) => id === section);
  const current = isBuiltIn(section) ? findCurrent(profile, section, rowId) : ownSection?.values;
  if (!current && (rowId || !isBuiltIn(section)))
    return profileQuery.isFetching ? <Opening query={profileQuery} /> : <NotFound {...screen} />;
  return (
    <Form
      key={[employeeId, section, rowId, from].join()}
      {...{ section, ownSection, rowId, current, pendingChanges, earlier, employeeId, fullName }}
    />
  );
}
