import { useContext, useEffect, useId, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { HEIGHT, RADIUS, SPACING, TYPE } from '../../constants';
import useTheme from '../../hooks/useTheme';
import { LockedContext, RevealContext } from './contexts';
import TEXT_SCALE from './textScale';

const BOX = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: HEIGHT.field,
  borderRadius: RADIUS.lg,
  borderWidth: 1,
};

// The box shows the focus, so the input has no outline. Below 16 points Safari zooms in on a focused input.
const INPUT = {
  flex: 1,
  minWidth: 0,
  minHeight: HEIGHT.field - 2,
  paddingHorizontal: SPACING.lg,
  fontSize: 16 * TEXT_SCALE,
  fontWeight: TYPE.body.fontWeight,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

// Strips a browser's own input or select, to sit in the box.
const BARE = { borderWidth: 0, backgroundColor: 'transparent', fontFamily: 'System' };

// What every field shares: props for its Field frame and its control, and the look of its box.
// `register`, from useForm, tells the form that this field is on screen and how to bring it into view.
export default function useField({ label, error, hint, required, disabled, style, onBlur, register }) {
  const { colors, tone } = useTheme();
  const noteId = useId();
  const ref = useRef(null);
  const frameRef = useRef(null);
  const reveal = useContext(RevealContext);
  const isLocked = useContext(LockedContext);
  const [focused, setFocused] = useState(false);

  useEffect(
    () =>
      register?.(() => {
        ref.current?.focus?.();
        reveal(frameRef.current);
      }),
    [register, reveal],
  );

  const calmBorder = focused ? colors.text : tone('neutral').border;
  const borderColor = error ? tone('danger').text : calmBorder;
  const fill = focused ? colors.card : colors.field;
  const naming = {
    'aria-label': label,
    ...Platform.select({
      web: { 'aria-invalid': !!error, 'aria-describedby': error || hint ? noteId : undefined },
      default: { accessibilityHint: error || hint || undefined },
    }),
  };

  return {
    frame: { label, required, error, hint, noteId, frameRef, style },
    ref,
    isEditable: !disabled && !isLocked,
    naming,
    control: {
      ...naming,
      ref,
      'aria-required': required,
      onFocus: () => setFocused(true),
      onBlur: () => {
        setFocused(false);
        onBlur?.();
      },
    },
    fill,
    bareStyle: BARE,
    boxStyle: [
      BOX,
      { borderColor, backgroundColor: fill },
      focused && { outlineStyle: 'solid', outlineWidth: 1, outlineColor: borderColor },
    ],
    inputStyle: [INPUT, { color: disabled ? colors.secondary : colors.text }],
  };
}
