import account from './routes/account';
import approvals from './routes/approvals';
import attendance from './routes/attendance';
import claims from './routes/claims';
import home from './routes/home';
import leave from './routes/leave';
import notices from './routes/notices';
import pay from './routes/pay';
import people from './routes/people';
import periods from './routes/periods';
import profile from './routes/profile';
import reports from './routes/reports';
import terms from './routes/terms';

/** Every feature's routes, in the order of the tabs and menus. docs/app.md describes an entry. */
export default [
  home,
  people,
  terms,
  leave,
  claims,
  attendance,
  profile,
  periods,
  pay,
  approvals,
  reports,
  notices,
  account,
];
