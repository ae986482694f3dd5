import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { resetAddress } from '../../services/address';
import { reportCrash } from '../../services/crashReports';
import { uncoverApp } from '../../services/startPlatform';
import { EmptyState } from '../ui/States';

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    uncoverApp();
    reportCrash(error);
  }

  private startAgain = () => {
    resetAddress();
    this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <EmptyState
          icon="alert-circle-outline"
          message={t('common.crashed')}
          action={{ label: t('common.backToStart'), onPress: this.startAgain }}
        />
      </View>
    );
  }
}
