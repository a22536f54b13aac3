import { accuracyProblem } from '../../../core/attendance/rules/geofence';
import LocationProblem from './LocationProblem';
import PlaceCard from './PlaceCard';

export default function Whereabouts({ position, place, wantsSelfie, onCorrect }) {
  const { fix, problem, retry } = position;
  const vagueness = fix && accuracyProblem(fix.accuracyM);
  if (!problem && !vagueness) return <PlaceCard fix={fix} place={place} wantsSelfie={wantsSelfie} />;
  return (
    <LocationProblem
      problem={problem ?? 'vague'}
      detail={vagueness || 'Clocking needs your position.'}
      onRetry={retry}
      otherAction={{ title: 'Ask for a time correction', onPress: onCorrect }}
    />
  );
}
