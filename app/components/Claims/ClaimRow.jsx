import { describeContents, isReduced, shownStatusOf } from '../../utils/claimsText';
import { dotted, formatMoney } from '../../utils/format';
import { ListRow, StatusPill, Text } from '../common';

/** A claim in a list. `note` is a last line, and `pill` replaces the status. */
export default function ClaimRow({ claim, title, note, pill, onPress }) {
  return (
    <ListRow
      title={title ?? claim.templateName}
      value={formatMoney(isReduced(claim) ? claim.payable : claim.total, claim.currency)}
      trailing={<StatusPill {...(pill || { status: shownStatusOf(claim) })} />}
      chevron={false}
      onPress={onPress}
    >
      <Text variant="label" tone="secondary" numberOfLines={1}>
        {describeContents(claim)}
      </Text>
      <Text variant="caption" tone="secondary">
        {dotted([note, isReduced(claim) && `${formatMoney(claim.total, claim.currency)} claimed`])}
      </Text>
    </ListRow>
  );
}
