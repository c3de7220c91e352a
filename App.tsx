import { useState } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashGuard } from './src/components/CrashGuard';
import { Root } from './src/navigation/Root';
import { type Platform, PlatformContext } from './src/services/platform';
import { createStore } from './src/store/store';

export function App({ platform }: { platform: Platform }) {
  const [store] = useState(() => createStore(platform));
  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <CrashGuard onRestart={platform.restart}>
            <Root />
          </CrashGuard>
        </SafeAreaProvider>
      </Provider>
    </PlatformContext>
  );
}
