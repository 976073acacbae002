import {
  autoUpdate,
  flip,
  offset,
  shift,
  size,
  useFloating,
} from '@floating-ui/react-dom';
import {
  useState,
  type ComponentPropsWithoutRef,
  type ReactElement,
} from 'react';

/** A fixed element is clipped by the viewport alone, so no ancestor needs measuring. */
const OVERFLOW_OPTIONS = {padding: 8, boundary: []};
const MIDDLEWARE = [
  offset(6),
  flip(OVERFLOW_OPTIONS),
  shift(OVERFLOW_OPTIONS),
  size({
    ...OVERFLOW_OPTIONS,
    apply({rects, availableHeight, elements: {floating}}) {
      floating.style.width = `${rects.reference.width}px`;
      floating.style.maxHeight = `min(25rem, ${availableHeight}px)`;
    },
  }),
];

interface AnchoredPopupProps extends ComponentPropsWithoutRef<'div'> {
  anchor: HTMLElement | null;
}

/** A popup as wide as anchor. It leaves the focus alone, and mounts in far less time than Radix's Popover. */
export function AnchoredPopup({
  anchor,
  ...divProps
}: AnchoredPopupProps): ReactElement {
  // Starting at the final width saves a second layout and positioning pass.
  const [initialWidth] = useState(() => anchor?.getBoundingClientRect().width);
  const {refs, floatingStyles} = useFloating({
    elements: {reference: anchor},
    placement: 'bottom-start',
    strategy: 'fixed',
    // The popup's animation uses transform.
    transform: false,
    middleware: MIDDLEWARE,
    whileElementsMounted: autoUpdate,
  });
  return (
    <div
      {...divProps}
      ref={refs.setFloating}
      tabIndex={-1}
      style={{...floatingStyles, width: initialWidth}}
      className="popup max-h-100 min-w-64 overflow-y-auto"
    />
  );
}
