import { Modal } from 'react-native';

export default function Layer({ coversParent, ...modalProps }) {
  return <Modal {...modalProps} />;
}
