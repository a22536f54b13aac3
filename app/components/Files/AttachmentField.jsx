// A photo or PDF in a form. `value` is an attachment (`{fileId}` for one on the server) or null. `compact` drops the
// label above. `onBeforePick` saves the form first, and `recoveryKey` lets the field reclaim its photo after a kill.
import { memo } from 'react';
import { HEIGHT, SPACING } from '../../constants';
import useAttachmentPicker from '../../hooks/files/useAttachmentPicker';
import { Button, Field, Icon, Row, Text, Touchable, useField } from '../common';
import AttachedFile from './AttachedFile';
import SourcesSheet from './SourcesSheet';

const EMPTY = { gap: SPACING.sm, paddingHorizontal: SPACING.lg, borderStyle: 'dashed' };

function AttachmentField({ value, onChange, compact, onBeforePick, recoveryKey, ...fieldProps }) {
  const { label, disabled } = fieldProps;
  const field = useField(fieldProps);
  const picker = useAttachmentPicker({ value, onChange, onBeforePick, recoveryKey });
  const { ref, onFocus, onBlur } = field.control;
  const prompt = `Add ${label.toLowerCase()}`;

  return (
    <Field {...field.frame} label={compact ? undefined : label}>
      {value ? (
        <AttachedFile
          {...{ label, compact, disabled, onChange }}
          attachment={value}
          onRemove={picker.remove}
          style={field.boxStyle}
        />
      ) : (
        <Touchable
          {...{ ref, onFocus, onBlur, disabled }}
          {...field.naming}
          aria-label={prompt}
          onPress={picker.open}
          style={[field.boxStyle, EMPTY, compact && { minHeight: HEIGHT.button }]}
        >
          <Icon name="attach" tone="accent" />
          <Text variant="strong" tone="accent">
            {prompt}
          </Text>
        </Touchable>
      )}
      {!value && !!picker.removed && (
        <Row gap="sm">
          <Text variant="label" tone="secondary" numberOfLines={1} aria-live="polite" style={{ flex: 1 }}>
            Removed {picker.removed.name ?? label.toLowerCase()}
          </Text>
          <Button
            title="Undo"
            label={`Undo removing ${label}`}
            variant="plain"
            size="small"
            onPress={picker.undoRemoval}
          />
        </Row>
      )}
      <SourcesSheet title={prompt} picker={picker} />
    </Field>
  );
}

export default memo(AttachmentField);
