import { useLazyClaimReceiptsLinkQuery } from '../../services/api/claims';
import saveLinked from '../../services/files/saveLinked';
import { Button } from '../common';

export default function ReceiptsButton({ exportId }) {
  const [fetchLink, { isFetching }] = useLazyClaimReceiptsLinkQuery();
  return (
    <Button
      title="Download receipts"
      variant="outline"
      icon="download-outline"
      loading={isFetching}
      onPress={() => saveLinked(fetchLink(exportId))}
    />
  );
}
