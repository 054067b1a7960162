import { useState } from 'react';

/** Returns `[width, onLayout]`. The width is 0 until the view has been laid out. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
