import { useDirectory } from '../../navigation/directory';
import MenuRows from './MenuRows';

// Every feature's `menu` rows that this person may open.
export default function MeMenu() {
  return <MenuRows rows={useDirectory().menu} />;
}
