import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from './error-screen';

function RenderError({ onRetry }) {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      title={t('app.renderFailed')}
      description={t('app.renderHint')}
      onRetry={onRetry}
    />
  );
}

/** Passes a render error of `children` to `onError`, and offers to mount them again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderError onRetry={() => this.setState({ hasError: false })} />;
  }
}
