import { retiredMessage } from '../../../core/claims/rules/checks';
import useAllowance from '../../hooks/claims/useAllowance';
import useClaimForm from '../../hooks/claims/useClaimForm';
import useHeader from '../../hooks/useHeader';
import { describeExcess } from '../../utils/claimsText';
import { Banner, Button, Card, FormError, Grid, Screen, Text } from '../common';
import Allowance from './Allowance';
import ClaimEditor from './ClaimEditor';
import ClaimTotal from './ClaimTotal';
import Sentences from './Sentences';

export default function DraftForm(draft) {
  const { draftKey, start } = draft;
  const { editor, versions, kept, error, isSaving, submit, saveDraft, deleteDraft } = useClaimForm(draft);
  const { form, template } = editor;
  const { years, payable } = useAllowance(editor, versions.current);
  const isRetired = !versions.current.active;
  useHeader({
    title: template.name,
    actions:
      kept.isKept || start.claimId
        ? [{ icon: 'trash-outline', label: 'Delete draft', onPress: deleteDraft }]
        : [],
  });

  const footer = (
    <>
      <FormError error={error} />
      <ClaimTotal editor={editor} note={kept.isKept && !kept.failure && 'Saved on this device'} />
      {payable !== editor.total && (
        <Text role="status" variant="label" tone="warning">
          {describeExcess(payable, editor.currency)}
        </Text>
      )}
      <Grid minWidth={120}>
        <Button
          title="Save draft"
          variant="outline"
          loading={isSaving}
          disabled={form.submitting}
          onPress={saveDraft}
        />
        <Button title="Submit" loading={form.submitting} disabled={isRetired || isSaving} onPress={submit} />
      </Grid>
    </>
  );

  return (
    <Screen width="form" footer={footer}>
      {!!kept.failure && (
        <Banner
          tone="danger"
          title="This draft is not being saved on the device"
          message={kept.failure.message}
        />
      )}
      {isRetired && <Banner tone="danger" message={retiredMessage(versions.current)} />}
      {!isRetired && versions.changes.length > 0 && (
        <Banner
          title="This form has changed since you began"
          message="You can submit it as it is, or move it and keep all that still fits."
          action={{ title: 'Move to the new version', onPress: () => versions.moveToCurrent(form) }}
        >
          <Sentences list={versions.changes} />
        </Banner>
      )}
      {years.length > 0 && (
        <Card>
          {years.map((year) => (
            <Allowance key={year.from} allowance={year} pending={year.pending} currency={editor.currency} />
          ))}
        </Card>
      )}
      <ClaimEditor
        editor={editor}
        receiptProps={(itemKey) => ({
          onBeforePick: kept.saveNow,
          recoveryKey: `claim/${draftKey}/${itemKey}`,
        })}
      />
    </Screen>
  );
}
