import { useState } from 'react';
import { describeRules } from '../../utils/claimsText';
import { plural } from '../../utils/format';
import { Banner, Button, Section } from '../common';
import ClaimItem from './ClaimItem';

// Each item fetches its receipt, so a long claim is shown a part at a time.
const STEP = 10;

export default function ClaimItems({ claim, showsReceipts = false }) {
  const [shownCount, setShownCount] = useState(STEP);
  const [isFlaggedOnly, setFlaggedOnly] = useState(false);
  const numbered = claim.items.map((item, index) => ({ item, number: index + 1 }));
  const flagged = numbered.filter(({ item }) => item.flags.length > 0);
  const listed = isFlaggedOnly && flagged.length > 0 ? flagged : numbered;

  return (
    <Section
      title={plural(numbered.length, 'item')}
      description={describeRules(claim.template, claim.currency)}
    >
      {flagged.length > 0 && numbered.length > 1 && (
        <Banner
          tone="warning"
          message={
            flagged.length === 1
              ? `Item ${flagged[0].number} is flagged.`
              : `${flagged.length} items are flagged.`
          }
          action={
            numbered.length > STEP &&
            flagged.length < numbered.length && {
              title: isFlaggedOnly ? 'Show all items' : 'Show flagged only',
              onPress: () => setFlaggedOnly(!isFlaggedOnly),
            }
          }
        />
      )}
      {listed.slice(0, shownCount).map(({ item, number }) => (
        <ClaimItem key={item.id} {...{ item, number, claim }} showsReceipt={showsReceipts} />
      ))}
      {listed.length > shownCount && (
        <Button
          title={`Show more (${listed.length - shownCount} left)`}
          variant="outline"
          onPress={() => setShownCount(shownCount + STEP)}
        />
      )}
    </Section>
  );
}
