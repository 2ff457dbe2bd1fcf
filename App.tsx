import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {DisplayProvider} from './src/components/common/DisplayProvider';
import {AppProvider} from './src/hooks/AppProvider';
import {Launch} from './src/navigation/Launch';
import type {Services} from './src/services';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps) {
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProvider services={services}>
          <DisplayProvider>
            <Launch />
          </DisplayProvider>
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
