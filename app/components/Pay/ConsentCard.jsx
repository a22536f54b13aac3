import { useSetPayConsentMutation } from '../../services/api/pay';
import { confirm } from '../../utils/confirm';
import { Button, Card, FormError, Text } from '../common';

const TERMS =
  'Your statements come here as PDFs, which you can save and print, in place of paper. This holds for every year until you withdraw it on this screen. You can still ask your employer for a paper copy.';

export default function ConsentCard({ given }) {
  const [setConsent, { isLoading, error }] = useSetPayConsentMutation();

  async function withdraw() {
    const isSure = await confirm({
      title: 'Go back to paper?',
      message: 'Your employer will see that you need paper. The documents already here stay.',
      confirmLabel: 'Withdraw',
    });
    if (isSure) setConsent({ given: false });
  }

  return (
    <Card>
      <Text variant="heading" level={2}>
        {given ? 'You agreed to electronic delivery' : 'Get your tax statements here?'}
      </Text>
      <Text tone="secondary">{TERMS}</Text>
      <FormError error={error} />
      <Button
        title={given ? 'Withdraw consent' : 'I agree to electronic delivery'}
        variant={given ? 'outline' : 'filled'}
        loading={isLoading}
        onPress={given ? withdraw : () => setConsent({ given: true })}
        style={{ alignSelf: 'flex-start' }}
      />
    </Card>
  );
}
