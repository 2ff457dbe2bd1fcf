import {StatusBar} from 'react-native';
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
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <AppProvider services={services}>
        <DisplayProvider>
          <Launch />
        </DisplayProvider>
      </AppProvider>
    </SafeAreaProvider>
  );
}
