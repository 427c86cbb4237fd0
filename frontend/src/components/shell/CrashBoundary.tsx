import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useText } from '@/hooks/useText';
import { reportCrash } from '@/services/crashReports';

type CrashBoundaryProps = { children: ReactNode };

/** One wraps each screen, so that a crash leaves the drawer and the order alerts working. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  { crashed: boolean }
> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashedScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}

type CrashedScreenProps = { onRetry: () => void };

function CrashedScreen({ onRetry }: CrashedScreenProps) {
  const { common } = useText();
  return (
    <Screen title={common.appName} width="form">
      <EmptyState icon="triangle-alert" {...common.crashed} />
      <Button label={common.retry} onPress={onRetry} />
      <Button
        variant="secondary"
        label={common.goHome}
        onPress={() => {
          router.replace('/');
          onRetry();
        }}
      />
    </Screen>
  );
}
