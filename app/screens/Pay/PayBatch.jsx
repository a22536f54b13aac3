import { Banner, Button, ProgressBar, QueryView, Screen, Text } from '../../components/common';
import BatchReview from '../../components/Pay/BatchReview';
import BatchSummary from '../../components/Pay/BatchSummary';
import PublishedBatch from '../../components/Pay/PublishedBatch';
import useBatch from '../../hooks/pay/useBatch';
import useRefreshInView from '../../hooks/useRefreshInView';

function Progress({ batch: { status, progress } }) {
  const doing = status === 'reading' ? 'Reading and matching' : 'Joining pages and publishing';
  const share = progress.done / (progress.total || 1);
  return (
    <>
      <Text variant="strong">{`${doing}, ${Math.round(share * 100)}%`}</Text>
      <ProgressBar label={doing} value={share} />
      <Text tone="secondary">You can leave this screen. The server carries on, also after a restart.</Text>
    </>
  );
}

export default function PayBatch({ route }) {
  const { query, discard } = useBatch(route.params.id);
  useRefreshInView(query);
  const status = query.currentData?.status;
  if (status === 'ready') return <BatchReview batch={query.currentData} discard={discard} />;
  if (status === 'published') return <PublishedBatch batch={query.currentData} />;

  return (
    <Screen width="form">
      <QueryView query={query}>
        {(batch) => (
          <>
            <BatchSummary batch={batch}>
              {status === 'failed' ? (
                <Banner tone="danger" title="Nothing was published" message={batch.problem} />
              ) : (
                <Progress batch={batch} />
              )}
            </BatchSummary>
            {status !== 'publishing' && (
              <Button title="Discard" variant="outline" tone="danger" onPress={discard} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
