import { MasterDetail, QueryList, Screen } from '../common';
import DecisionBar, { offersAction } from './DecisionBar';
import StepDetail from './StepDetail';

// A list of steps with the open one beside it. `inbox` is from useInbox; `footer` replaces the decision bar,
// and the other props are QueryList's.
export default function Inbox({ inbox, footer, children, ...list }) {
  const { detail, shownId, step, isSettling, moveOn } = inbox;
  const decisionBar = offersAction(step) && (
    <DecisionBar key={step.id} step={step} disabled={isSettling} onDecided={moveOn} />
  );
  return (
    <Screen scroll={false} footer={footer || decisionBar}>
      {children}
      <MasterDetail detail={shownId && <StepDetail key={shownId} query={detail} />}>
        <QueryList {...list} />
      </MasterDetail>
    </Screen>
  );
}
