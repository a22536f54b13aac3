import { StackActions } from '@react-navigation/native';
import { TABS } from './directory';

const VISIT_TAB = 'VISIT_TAB';
const OPENS_SCREEN = ['NAVIGATE', 'POP_TO', 'REPLACE', VISIT_TAB];

/** Opens a tab as a step forward: the stacked screens close, yet the browser's Back returns to them. */
export const visitTab = (name) => ({ type: VISIT_TAB, payload: { name } });

// React Navigation moves the browser's history by the change in the length of `history`. It undoes a change
// of one with "go back", and a larger one by restoring the earlier state, which is what a visit needs.
function withHistory(before, after, isVisit) {
  const closed = before.routes.length - after.routes.length;
  const length = (before.history ?? before.routes).length + (isVisit && closed > 0 ? 2 : -closed);
  return { ...after, history: Array(length).fill(null) };
}

// A form that closes itself may have been covered while it was sent, and must not close what covers it.
function fromItsOwnScreen(state, action) {
  const closesItself = ['GO_BACK', 'REPLACE'].includes(action.type);
  const isStacked = state.routes.slice(1).some(({ key }) => key === action.source);
  return closesItself && isStacked ? { ...action, target: state.key } : action;
}

/** Lets a stacked screen open a tab by its name, which React Navigation allows only from inside the tabs. */
const tabAwareRouter = (tabNames) => (router) => ({
  getStateForAction(state, action, options) {
    const { name, params } = action.payload ?? {};
    const opensTab = OPENS_SCREEN.includes(action.type) && tabNames.includes(name);
    const stackAction = opensTab
      ? StackActions.popTo(TABS, { screen: name, params })
      : fromItsOwnScreen(state, action);
    const next = router.getStateForAction(state, stackAction, options);
    if (!next || next === state || action.type === 'RESET') return next;
    return withHistory(state, next, action.type === VISIT_TAB);
  },
});

export default tabAwareRouter;
