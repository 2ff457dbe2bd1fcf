import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {DisplayProvider} from './src/components/common/DisplayProvider';
import {AppProvider} from './src/hooks/AppProvider';
import {i18n} from './src/i18n';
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
        <I18nextProvider i18n={i18n}>
          <AppProvider services={services}>
            <DisplayProvider>
              <Launch />
            </DisplayProvider>
          </AppProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
