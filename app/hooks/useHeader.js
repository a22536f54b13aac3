import { useNavigation } from '@react-navigation/native';
import { useContext, useLayoutEffect, useRef } from 'react';
import { LockedContext } from '../components/common/contexts';

/** Sets this screen's `title` and its header's `actions`, which are `{icon, label, onPress, disabled}`. */
export default function useHeader({ title, actions = [] }) {
  const navigation = useNavigation();
  const isLocked = useContext(LockedContext);
  const latest = useRef(actions);
  useLayoutEffect(() => {
    latest.current = actions;
  });

  // Setting options draws the screen again, so it is done only when what the header shows has changed.
  const looks = JSON.stringify(isLocked ? actions.map((action) => ({ ...action, disabled: true })) : actions);
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title && { title }),
      actions: JSON.parse(looks).map((look, index) => ({
        ...look,
        onPress: () => latest.current[index].onPress(),
      })),
    });
  }, [navigation, title, looks]);
}
