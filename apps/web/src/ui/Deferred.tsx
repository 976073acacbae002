import {
  startTransition,
  Suspense,
  useEffect,
  useState,
  type ReactNode,
} from 'react';

interface DeferredProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Shows fallback for the first frame, then loads and renders children in the background. */
export function Deferred({fallback, children}: DeferredProps): ReactNode {
  const [showsChildren, setShowsChildren] = useState(false);
  // With useDeferredValue, the background render often starts before the frame and delays it.
  useEffect(() => {
    const requestId = requestAnimationFrame(() =>
      startTransition(() => setShowsChildren(true)),
    );
    return () => cancelAnimationFrame(requestId);
  }, []);
  // Suspending inside an existing boundary would hold back every other Deferred.
  return showsChildren ? (
    <Suspense fallback={fallback}>{children}</Suspense>
  ) : (
    fallback
  );
}
