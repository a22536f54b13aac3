import { SPACING } from '../../constants';
import { LOCATION_REMEDIES } from '../../services/locationWatch';
import { Banner, Button, Row } from '../common';

const TITLES = {
  denied: 'Location is not allowed',
  approximate: 'Only your approximate location is allowed',
  off: 'Location is switched off',
  insecure: 'Location needs a secure connection',
  no_fix: 'Your position could not be found',
  vague: 'Your position is too vague',
};

const FIND_SIGNAL = { instructions: 'Move near a window or outside, and try again.' };

// Why there is no position to use, and what to do. `detail` comes before the advice; `otherActions` are ways round.
export default function LocationProblem({ problem, detail, onRetry, otherActions = [] }) {
  const { instructions, action } = LOCATION_REMEDIES[problem] ?? FIND_SIGNAL;
  const actions = [action, { title: 'Try again', onPress: onRetry }, ...otherActions].filter(Boolean);
  return (
    <Banner
      tone="warning"
      icon="location-outline"
      title={TITLES[problem]}
      message={[detail, instructions].filter(Boolean).join(' ')}
    >
      <Row wrap gap="sm" style={{ marginTop: SPACING.sm }}>
        {actions.map((button) => (
          <Button key={button.title} variant="outline" size="small" {...button} />
        ))}
      </Row>
    </Banner>
  );
}
