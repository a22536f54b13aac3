// Shows a picture or a PDF in all the room it is given, and leaves no copy when it closes. Give it an `attachment`,
// a `fileId`, or `fetchLink` (resolving to a fresh `{url}`) with a `key`. `actions` replaces Save and Print.
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import useDocument from '../../hooks/files/useDocument';
import useTheme from '../../hooks/useTheme';
import { isImage } from '../../services/files/mediaTypes';
import { Banner, Button, EmptyState, Row } from '../common';
import PasswordPrompt from './PasswordPrompt';
import PdfPages from './PdfPages';
import ViewerControls from './ViewerControls';
import ZoomablePicture from './ZoomablePicture';

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  spinner: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
  bar: { borderTopWidth: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  actions: { marginStart: 'auto' },
});

function Stage({ viewer, shown }) {
  const { file, error, retry, password, isLocked, unlock, onPage, onLocked, onError } = shown;
  if (error) {
    const isOffline = error.status === 0;
    return (
      <EmptyState
        compact
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone={isOffline ? 'warning' : 'danger'}
        title="This file could not be opened"
        message={error.message}
        action={{ title: 'Try again', icon: 'refresh', onPress: retry }}
      />
    );
  }
  if (!file) return null;
  if (isImage(file.mediaType)) return <ZoomablePicture ref={viewer} file={file} onError={onError} />;
  if (isLocked) return <PasswordPrompt wasRefused={Boolean(password)} onSubmit={unlock} />;
  return <PdfPages ref={viewer} {...{ file, password, onPage, onLocked, onError }} />;
}

export default function DocumentViewer({ actions, ...source }) {
  const { colors } = useTheme();
  const viewer = useRef();
  const shown = useDocument(source);
  const { file, error, isLocked, page, busyAction, actionError, save, print } = shown;
  const isOpen = Boolean(file && !error && (page || isImage(file.mediaType)));

  return (
    <View style={[styles.stage, { backgroundColor: colors.field }]}>
      <View style={styles.stage}>
        <Stage viewer={viewer} shown={shown} />
        {!isOpen && !error && !isLocked && (
          <ActivityIndicator aria-label="Opening the file" color={colors.secondary} style={styles.spinner} />
        )}
      </View>
      {!!actionError && <Banner tone="danger" message={actionError.message} style={{ margin: SPACING.sm }} />}
      {!!file && (
        <Row
          wrap
          gap="none"
          style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
          {isOpen && <ViewerControls viewer={viewer} page={page} />}
          <Row gap="none" style={styles.actions}>
            {actions ?? (
              <>
                <Button
                  title="Save"
                  variant="plain"
                  size="small"
                  loading={busyAction === 'save'}
                  onPress={save}
                />
                {isOpen && (
                  <Button
                    title="Print"
                    variant="plain"
                    size="small"
                    loading={busyAction === 'print'}
                    onPress={print}
                  />
                )}
              </>
            )}
          </Row>
        </Row>
      )}
    </View>
  );
}
