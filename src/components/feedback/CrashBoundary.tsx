import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {i18n} from '../../i18n';
import {Screen} from '../layout/Screen';
import {EmptyState} from './EmptyState';

/** Confines a rendering error, or a failed code download, to one screen. */
export class CrashBoundary extends Component<PropsWithChildren> {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <Screen>
        <EmptyState
          icon={CloudAlert}
          title={i18n.t('crash.title')}
          body={i18n.t('crash.body')}
          action={{
            label: i18n.t('actions.retry'),
            onPress: () => this.setState({hasCrashed: false}),
          }}
        />
      </Screen>
    ) : (
      this.props.children
    );
  }
}
