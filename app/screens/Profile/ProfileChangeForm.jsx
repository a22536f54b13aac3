import { skipToken } from '@reduxjs/toolkit/query';
import { particularsOf } from '../../../core/profile/rules';
import { Banner, Button, Card, FormError, QueryView, Screen, Text } from '../../components/common';
import { AttachmentField } from '../../components/Files';
import ProfileField from '../../components/Profile/ProfileField';
import useChangeForm from '../../hooks/profile/useChangeForm';
import useHeader from '../../hooks/useHeader';
import { useMeQuery, useProfileChangeQuery } from '../../services/api/profile';
import { actionTitle, SECTIONS } from '../../utils/profile';
import NotFound from '../Account/NotFound';

function Form(props) {
  const { section, current, earlier } = props;
  const { form, fields, propsOf, remove, canRemove } = useChangeForm(props);
  useHeader({ title: actionTitle(section, current ? 'edit' : 'add') });

  return (
    <Screen
      width="form"
      footer={
        <>
          <FormError error={form.error} />
          <Button title="Send for approval" loading={form.submitting} onPress={form.submit} />
        </>
      }
    >
      {earlier?.status === 'rejected' ? (
        <Banner tone="warning" title="Why this was rejected" message={earlier.remark} />
      ) : (
        <Text tone="secondary">Your record changes once the request is approved.</Text>
      )}
      <Card gap="lg">
        {fields.map((field) => (
          <ProfileField key={field} section={section} field={field} {...propsOf(field)} />
        ))}
        <AttachmentField label="Supporting document" {...form.field('attachment')} />
      </Card>
      {canRemove && (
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

// `rowId` edits a contact or family member, and `from` starts with what an earlier request asked for.
export default function ProfileChangeForm({ route, ...screen }) {
  const { section, rowId, from } = route.params;
  const meQuery = useMeQuery();
  const earlierQuery = useProfileChangeQuery(from ?? skipToken);
  const me = meQuery.data;
  const earlier = earlierQuery.currentData;

  if (!Object.hasOwn(SECTIONS, section)) return <NotFound {...screen} />;
  if (!me || (from && !earlier)) {
    return (
      <Screen width="form">
        <QueryView query={me ? earlierQuery : meQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  const current =
    section === 'particulars' ? particularsOf(me) : me[SECTIONS[section].key].find(({ id }) => id === rowId);
  if (rowId && !current) return <NotFound {...screen} />;
  return (
    <Form
      key={[section, rowId, from].join()}
      pendingChanges={me.pendingChanges}
      {...{ section, current, earlier }}
    />
  );
}
