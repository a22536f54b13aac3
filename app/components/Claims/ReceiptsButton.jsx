import { Linking, Platform } from 'react-native';
import { useLazyClaimReceiptsLinkQuery } from '../../services/api/claims';
import { serverUrl } from '../../services/api/client';
import saveFile from '../../services/files/saveFile';
import { showToast } from '../../utils/toast';
import { Button } from '../common';

const saveWithBrowser = (uri) => (Platform.OS === 'web' ? saveFile({ uri, name: '' }) : Linking.openURL(uri));

/** Hands an export's ZIP to the browser, since it may be far too large for the app's memory. */
export default function ReceiptsButton({ exportId }) {
  const [fetchLink, { isFetching }] = useLazyClaimReceiptsLinkQuery();
  const download = () =>
    fetchLink(exportId)
      .unwrap()
      .then(({ url }) => saveWithBrowser(serverUrl() + url))
      .catch(({ message }) => showToast({ tone: 'danger', title: 'Nothing was exported', message }));
  return (
    <Button
      title="Download receipts"
      variant="outline"
      icon="download-outline"
      loading={isFetching}
      onPress={download}
    />
  );
}
