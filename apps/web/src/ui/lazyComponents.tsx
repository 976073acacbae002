import {useEffect, useState, type ComponentType} from 'react';

interface LazyComponentOptions {
  /** Renders nothing after a failed import, instead of throwing to the page's error boundary. */
  isOptional?: boolean;
}

const loaders: (() => Promise<unknown>)[] = [];

/**
 * Returns a component that renders nothing until importComponent has resolved.
 * React.lazy suspends even when its module is loaded, and React then withholds it for 300 ms, in which typed keys are lost.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
  {isOptional = false}: LazyComponentOptions = {},
): ComponentType<Props> {
  let loadedComponent: ComponentType<Props> | undefined;
  async function loadComponent(): Promise<ComponentType<Props>> {
    loadedComponent = await importComponent();
    return loadedComponent;
  }
  loaders.push(loadComponent);

  return function LazyComponent(props) {
    const [{Component, error}, setResult] = useState<{
      Component?: ComponentType<Props>;
      error?: unknown;
    }>({Component: loadedComponent});
    useEffect(() => {
      if (!Component) {
        loadComponent().then(
          component => setResult({Component: component}),
          reason => setResult({error: reason}),
        );
      }
    }, [Component]);
    if (error && !isOptional) {
      throw error;
    }
    return Component && <Component {...props} />;
  };
}

/** Loads every lazy component that has been created, after the caller's first paint. A component reports a failure when it renders. */
export function usePreloadLazyComponents(): void {
  useEffect(() => {
    // A timeout set in an animation frame runs after that frame's paint.
    requestAnimationFrame(() =>
      setTimeout(() => Promise.allSettled(loaders.map(load => load()))),
    );
  }, []);
}
