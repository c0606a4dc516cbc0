import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Direction, ErrorBoundary} from './src/components/common';
import {
  AppearanceProvider,
  ServicesContext,
  useServices,
  useSetting,
} from './src/contexts';
import {Navigation} from './src/navigation/Navigation';
import type {Ports} from './src/ports';
import {startServices, type Services} from './src/services/createServices';
import {THEMES, useTheme} from './src/theme';

function Frame(): ReactElement {
  const {device} = useServices();
  const {colors} = useTheme();
  const orientation = useSetting('orientation');

  useEffect(() => {
    device.setOrientation(orientation);
  }, [device, orientation]);

  return (
    <Direction style={[styles.frame, {backgroundColor: colors.ground}]}>
      <ErrorBoundary>
        <Navigation />
      </ErrorBoundary>
    </Direction>
  );
}

export function App({ports}: {ports: Ports}): ReactElement {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    startServices(ports).then(setServices);
  }, [ports]);

  return (
    <GestureHandlerRootView style={styles.launch}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {services && (
          <ServicesContext value={services}>
            <AppearanceProvider>
              <Frame />
            </AppearanceProvider>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  launch: {flex: 1, backgroundColor: THEMES.dark.colors.ground},
  frame: {flex: 1},
});
