import { IconButton, Row, Text } from '../common';

const ZOOM_STEP = 1.5;

// `viewer` is the ref of PdfPages or ZoomablePicture.
export default function ViewerControls({ viewer, page }) {
  return (
    <Row gap="none">
      <IconButton icon="remove" label="Zoom out" onPress={() => viewer.current.zoomBy(1 / ZOOM_STEP)} />
      <IconButton icon="add" label="Zoom in" onPress={() => viewer.current.zoomBy(ZOOM_STEP)} />
      {page?.count > 1 && (
        <>
          <IconButton
            icon="chevron-up"
            label="Previous page"
            disabled={page.number === 1}
            onPress={() => viewer.current.goToPage(page.number - 1)}
          />
          <Text variant="label" aria-live="polite">{`${page.number} of ${page.count}`}</Text>
          <IconButton
            icon="chevron-down"
            label="Next page"
            disabled={page.number === page.count}
            onPress={() => viewer.current.goToPage(page.number + 1)}
          />
        </>
      )}
    </Row>
  );
}
