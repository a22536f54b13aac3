import { losesPermission } from '../../core/common/permissions';
import { api } from '../services/api/api';
import { clearTemporaryFiles } from '../services/files';
import { selectSession } from './session';

/** Forgets what was fetched and opened under a role, as soon as the session shows that it is gone. */
const forgetOnLostAccess =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const before = selectSession(getState()).employee;
    const result = next(action);
    const after = selectSession(getState()).employee;
    if (before !== after && before?.id === after?.id && losesPermission(before, after)) {
      dispatch(api.util.resetApiState());
      clearTemporaryFiles();
    }
    return result;
  };

export default forgetOnLostAccess;
