import { useContext } from 'react';
import { LockedContext } from './contexts';
import Overlays from './Overlays';
import SheetFrame from './SheetFrame';

// `<Sheet visible title onClose footer>`: docked on a phone, a centred dialog at desktop width.
// Give `scroll={false}` for a tall sheet that a QueryList fills.
export default function Sheet({ visible, onClose, ...rest }) {
  const isLocked = useContext(LockedContext);
  const close = () => !isLocked && onClose();
  return visible ? <SheetFrame above={<Overlays coversParent />} onClose={close} {...rest} /> : null;
}
