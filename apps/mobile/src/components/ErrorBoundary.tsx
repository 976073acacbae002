import type {CrashReporter} from '@counterfoil/client/platform';
import {redactError} from '@counterfoil/client/services';
import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../context/ThemeContext';
import {EmptyState} from './EmptyState';
import {Column} from './layout';

interface FatalErrorProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

/** Fills the window, and needs no navigator. */
export function FatalError({
  title,
  message,
  onRetry,
}: FatalErrorProps): ReactElement {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  return (
    <Column flex style={{backgroundColor: colors.background}}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={title ?? t('crash.title')}
        message={message ?? t('crash.message')}
        action={{label: t('actions.retry'), icon: 'refresh', onPress: onRetry}}
      />
    </Column>
  );
}

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Mounted below the Redux provider, so a retry remounts the screens and keeps the cart. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.recordError(redactError('Rendering', error));
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <FatalError onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
