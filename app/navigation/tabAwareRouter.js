import { StackActions } from '@react-navigation/native';
import { TABS } from './directory';

const OPENS_SCREEN = ['NAVIGATE', 'POP_TO', 'REPLACE'];

/** Lets a stacked screen open a tab by its name, which React Navigation allows only from inside the tabs. */
const tabAwareRouter = (tabNames) => (router) => ({
  getStateForAction(state, action, options) {
    const { name, params } = action.payload ?? {};
    const opensTab = OPENS_SCREEN.includes(action.type) && tabNames.includes(name);
    return router.getStateForAction(
      state,
      opensTab ? StackActions.popTo(TABS, { screen: name, params }) : action,
      options,
    );
  },
});

export default tabAwareRouter;
