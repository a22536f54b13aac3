import Overlays from './Overlays';
import SheetFrame from './SheetFrame';

// `<Sheet visible title onClose footer>`: docked on a phone, a centred dialog at desktop width.
// Give `scroll={false}` for a tall sheet that a QueryList fills.
export default function Sheet({ visible, ...rest }) {
  return visible ? <SheetFrame above={<Overlays coversParent />} {...rest} /> : null;
}
