import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/common';
import { DocumentViewer } from '../../components/Files';
import { SPACING } from '../../constants';
import useHeader from '../../hooks/useHeader';
import useTheme from '../../hooks/useTheme';
import { fetchDocumentLink, usePayDocumentQuery } from '../../services/api/pay';
import { documentTitle } from '../../utils/pay';

export default function PayDocument({ route }) {
  const { id } = route.params;
  const { currentData: document } = usePayDocumentQuery(id);
  const { bottom } = useSafeAreaInsets();
  const { colors } = useTheme();
  // A screen stays mounted under the next one. The file must not.
  const isFocused = useIsFocused();
  useHeader({ title: document && documentTitle(document) });

  return (
    <View style={{ flex: 1, paddingBottom: bottom, backgroundColor: colors.card }}>
      {!!document?.superseded && (
        <Banner
          tone="warning"
          message="This document is superseded. Use the corrected one, or ask your employer for it."
          style={{ margin: SPACING.sm }}
        />
      )}
      {isFocused && <DocumentViewer key={id} fetchLink={() => fetchDocumentLink(id)} />}
    </View>
  );
}
