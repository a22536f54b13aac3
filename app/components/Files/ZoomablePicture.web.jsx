// The browser scrolls and pinches by itself, which keeps the gesture libraries out of the web app.
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { clampZoom } from './zoom';

const SCROLLER = { position: 'absolute', inset: 0, overflow: 'auto' };
const DOUBLE_CLICK_ZOOM = 2.5;

export default function ZoomablePicture({ ref, file, onError }) {
  const scroller = useRef();
  const centre = useRef({ x: 0.5, y: 0.5 });
  const [zoom, setZoom] = useState(1);

  function zoomBy(factor) {
    const { scrollLeft, scrollTop, scrollWidth, scrollHeight, clientWidth, clientHeight } = scroller.current;
    centre.current = {
      x: (scrollLeft + clientWidth / 2) / scrollWidth,
      y: (scrollTop + clientHeight / 2) / scrollHeight,
    };
    setZoom(clampZoom(zoom * factor));
  }

  useLayoutEffect(() => {
    const { scrollWidth, scrollHeight, clientWidth, clientHeight } = scroller.current;
    const { x, y } = centre.current;
    scroller.current.scrollTo(x * scrollWidth - clientWidth / 2, y * scrollHeight - clientHeight / 2);
  }, [zoom]);

  useImperativeHandle(ref, () => ({ zoomBy }));

  const side = `${zoom * 100}%`;
  return (
    // eslint-disable-next-line jsx-a11y/no-noninteractive-tabindex -- A scrolling region must be reachable by keyboard.
    <div ref={scroller} role="document" aria-label={file.name} tabIndex={0} style={SCROLLER}>
      <img
        src={file.uri}
        alt={file.name}
        onError={() => onError()}
        onDoubleClick={() => zoomBy(zoom > 1 ? 0 : DOUBLE_CLICK_ZOOM)}
        style={{ display: 'block', width: side, height: side, objectFit: 'contain' }}
      />
    </div>
  );
}
