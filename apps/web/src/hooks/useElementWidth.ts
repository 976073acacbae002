import {useLayoutEffect, useState, type RefObject} from 'react';

export function useElementWidth(
  elementRef: RefObject<HTMLElement | null>,
): number {
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) {
      return;
    }
    setWidth(element.offsetWidth);
    const observer = new ResizeObserver(() => setWidth(element.offsetWidth));
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);
  return width;
}
