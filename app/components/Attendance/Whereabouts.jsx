import { accuracyProblem } from '../../../core/attendance/rules/geofence';
import { correctionOfOpen } from '../../utils/attendance';
import LocationProblem from './LocationProblem';
import PlaceCard from './PlaceCard';

export default function Whereabouts({ clock, position, place, wantsSelfie, onCorrect, onRecordArrival }) {
  const { fix, problem, retry } = position;
  const vagueness = fix && accuracyProblem(fix.accuracyM);
  if (!problem && !vagueness) return <PlaceCard fix={fix} place={place} wantsSelfie={wantsSelfie} />;

  const { running, standing, time } = clock;
  // Where location is not allowed at all, clocking stays blocked.
  const mayRecordArrival = standing !== 'in' && (!problem || problem === 'no_fix');
  const correct = () => onCorrect(running ? { ...correctionOfOpen(running), outTime: time } : undefined);
  return (
    <LocationProblem
      problem={problem ?? 'vague'}
      detail={vagueness || 'Clocking needs your position.'}
      onRetry={retry}
      otherActions={[
        mayRecordArrival && { title: 'Record my arrival for review', onPress: onRecordArrival },
        {
          title: running ? 'End the shift with a correction' : 'Ask for a time correction',
          onPress: correct,
        },
      ]}
    />
  );
}
