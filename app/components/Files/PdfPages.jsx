// The pages of a PDF in hand. `ref` offers `zoomBy(factor)` and `goToPage(number)`.
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { clampZoom, MAX_ZOOM } from './zoom';

const FIT_WIDTH = 0;

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });

export default function PdfPages({ ref, file, password, onPage, onLocked, onError }) {
  const pages = useRef();
  const pinchedZoom = useRef(1);
  const [zoom, setZoom] = useState(1);
  // Only ever a file of ours: given a link, the library would leave a copy in the cache.
  const source = useMemo(() => ({ uri: file.uri, cache: false }), [file.uri]);

  useImperativeHandle(ref, () => ({
    zoomBy(factor) {
      pinchedZoom.current = clampZoom(pinchedZoom.current * factor);
      setZoom(pinchedZoom.current);
    },
    goToPage: (number) => pages.current.setPage(number),
  }));

  return (
    <Pdf
      ref={pages}
      source={source}
      password={password}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      scale={zoom}
      maxScale={MAX_ZOOM}
      onScaleChanged={(scale) => {
        pinchedZoom.current = scale;
      }}
      onLoadComplete={(count) => onPage({ number: 1, count })}
      onPageChanged={(number, count) => onPage({ number, count })}
      onError={(error) => (error.message.startsWith('Password required') ? onLocked() : onError())}
      accessibilityLabel={file.name}
      style={styles.pages}
    />
  );
}
