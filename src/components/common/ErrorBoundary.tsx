import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet} from 'react-native';
import {useTheme} from '../../theme';
import {Column} from './Column';
import {FailedState} from './States';

function Crashed({onGoOn}: {onGoOn(): void}): ReactElement {
  const {t} = useTranslation();
  const {dark} = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <Column>
        <FailedState
          title={t('crash.title')}
          message={t('crash.message')}
          action={{label: t('crash.goOn'), onPress: onGoOn}}
        />
      </Column>
    </ScrollView>
  );
}

/** Going on draws the screens afresh. The services, and so the user's data, live outside it. */
export class ErrorBoundary extends Component<{children: ReactNode}> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onGoOn={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: {flexGrow: 1, justifyContent: 'center'},
});
