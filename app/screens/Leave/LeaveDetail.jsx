import Trail from '../../components/Approvals/Trail';
import { Button, Grid, QueryView, Screen, Text } from '../../components/common';
import RequestFacts from '../../components/Leave/RequestFacts';
import RevokeSheet from '../../components/Leave/RevokeSheet';
import ShortenSheet from '../../components/Leave/ShortenSheet';
import useLeaveDetail from '../../hooks/leave/useLeaveDetail';
import { useLeaveRequestQuery } from '../../services/api/leave';

export default function LeaveDetail({ route }) {
  const query = useLeaveRequestQuery(route.params.id);
  const { isOwn, hasStarted, cancelButton, canCorrect, sheet, setSheet } = useLeaveDetail(query.currentData);
  const close = () => setSheet(null);

  const ownActions = cancelButton && <Button variant="outline" tone="danger" {...cancelButton} />;
  const adminActions = canCorrect && (
    <Grid minWidth={120}>
      <Button title="Shorten" variant="outline" onPress={() => setSheet('shorten')} />
      <Button title="Cancel leave" variant="outline" tone="danger" onPress={() => setSheet('revoke')} />
    </Grid>
  );

  return (
    <Screen width="form" gap="xxl" onRefresh={query.refetch} footer={ownActions || adminActions}>
      <QueryView query={query}>
        {(request) => (
          <>
            <RequestFacts request={request} showsName={!isOwn} />
            <Trail trail={request.trail} />
            {hasStarted && (
              <Text variant="label" tone="secondary" align="center">
                Once leave has started, only an admin can shorten or cancel it.
              </Text>
            )}
            {sheet === 'shorten' && <ShortenSheet request={request} onClose={close} />}
            {sheet === 'revoke' && <RevokeSheet request={request} onClose={close} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
