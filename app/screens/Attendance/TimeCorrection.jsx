import Trail from '../../components/Approvals/Trail';
import CorrectionDetails from '../../components/Attendance/CorrectionDetails';
import { Banner, Button, QueryView, Screen, StatusPill } from '../../components/common';
import useCorrection from '../../hooks/attendance/useCorrection';

export default function TimeCorrection({ route }) {
  const { query, withdraw, isWithdrawing, correctAgain } = useCorrection(route.params.id);
  const footer = withdraw ? (
    <Button title="Withdraw" variant="outline" tone="danger" loading={isWithdrawing} onPress={withdraw} />
  ) : (
    correctAgain && <Button title="Correct these times" variant="outline" onPress={correctAgain} />
  );

  return (
    <Screen width="form" footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(correction) => (
          <>
            <StatusPill status={correction.status} />
            {correction.superseded && <Banner message="A later correction has replaced these times." />}
            <CorrectionDetails item={correction} />
            <Trail trail={correction.trail} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
