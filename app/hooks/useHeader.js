import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

/** Sets this screen's `title` and its header's `actions`, which are `{icon, label, onPress, disabled}`. */
export default function useHeader({ title, actions = [] }) {
  const navigation = useNavigation();
  const latest = useRef(actions);
  useLayoutEffect(() => {
    latest.current = actions;
  });

  // Setting options draws the screen again, so it is done only when what the header shows has changed.
  const looks = JSON.stringify(actions);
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
