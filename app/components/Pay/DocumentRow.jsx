import { useNavigation } from '@react-navigation/native';
import useCompanyTime from '../../hooks/useCompanyTime';
import { dateAtOffset } from '../../../core/common/dates';
import { formatDate } from '../../utils/format';
import { documentTitle, KIND_ICONS } from '../../utils/pay';
import { ListRow, Row, StatusPill } from '../common';

export default function DocumentRow({ document, title = documentTitle(document) }) {
  const navigation = useNavigation();
  const { utcOffsetMinutes } = useCompanyTime();
  const { id, kind, publishedAt, openedAt, corrected, superseded } = document;
  const isNew = !openedAt && !superseded;

  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      tone={isNew ? 'accent' : undefined}
      title={title}
      subtitle={`Published ${formatDate(dateAtOffset(Date.parse(publishedAt), utcOffsetMinutes))}`}
      onPress={() => navigation.navigate('PayDocument', { id })}
    >
      {(isNew || corrected || superseded) && (
        <Row wrap gap="xs">
          {isNew && <StatusPill label="New" tone="accent" icon="sparkles" />}
          {corrected && <StatusPill label="Corrected" tone="info" icon="create" />}
          {superseded && <StatusPill label="Superseded" tone="neutral" icon="archive" />}
        </Row>
      )}
    </ListRow>
  );
}
