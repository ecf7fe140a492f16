import { Component, type ReactNode } from 'react';

import { Prompt } from '@/components/ui/Prompt';
import { t } from '@/translations';

type CrashGuardProps = { onCrash: () => void; children: ReactNode };
type CrashGuardState = { crashed: boolean };

export class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
  override state = { crashed: false };

  static getDerivedStateFromError(): CrashGuardState {
    return { crashed: true };
  }

  override componentDidCatch(): void {
    this.props.onCrash();
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const restart = { label: t('common.crash.restart'), onPress: () => this.setState({ crashed: false }) };
    return <Prompt icon="warning" title={t('common.crash.title')} body={t('common.crash.body')} actions={[restart]} />;
  }
}
