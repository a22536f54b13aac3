import kinds from '../../components/Notices/kinds';
import { useDirectory } from '../../navigation/directory';

/** Returns what gives a notice's `[name, params]`, or null where this person can no longer open that screen. */
export default function useNoticeScreen() {
  const { tabs, screens } = useDirectory();
  return (notice) => {
    const target = kinds[notice.kind]?.screen(notice);
    return [...tabs, ...screens].some(({ name }) => name === target?.[0]) ? target : null;
  };
}
