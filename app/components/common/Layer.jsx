import { useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

const IS_IOS = Platform.OS === 'ios';
// iOS may refuse a modal while another is leaving, and React Native does not try again.
const LEAVING_MS = 100;
// Without these an iPhone turns the modal upright, whichever way the app is held.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

// True for the rest of the update in which a modal closed.
let isOneLeaving = false;

function SystemModal(props) {
  const [mayShow, setMayShow] = useState(!IS_IOS);

  useLayoutEffect(() => {
    const show = () => setMayShow(true);
    const timer = isOneLeaving ? setTimeout(show, LEAVING_MS) : show();
    return () => {
      clearTimeout(timer);
      isOneLeaving = true;
      Promise.resolve().then(() => {
        isOneLeaving = false;
      });
    };
  }, []);

  if (!mayShow) return null;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent supportedOrientations={ORIENTATIONS} {...props} />
  );
}

// A Modal. `coversParent` marks one that lies directly in another and may close together with it. iOS would
// then dismiss only the upper one and leave the app frozen under the lower, so there the two share one modal.
export default function Layer({ coversParent, children, ...modalProps }) {
  useLayoutEffect(() => Keyboard.dismiss(), []);

  if (IS_IOS && coversParent) {
    return (
      <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return <SystemModal {...modalProps}>{children}</SystemModal>;
}
