import { useEffect, useState } from 'react';
import { Modal } from 'react-native';

export default function Layer({ coversParent, ...modalProps }) {
  // The Modal notes what to give the focus back to only after an autoFocus field inside has taken it.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => opener.focus({ preventScroll: true }), [opener]);

  return <Modal {...modalProps} />;
}
