import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {CrashScreen} from '../components/launch/CrashScreen';
import {NoticeFrame} from '../components/launch/NoticeFrame';
import {Splash} from '../components/launch/Splash';
import {UnreadScreen} from '../components/launch/UnreadScreen';
import {NewPatches} from '../components/patches/NewPatches';
import {useActions} from '../hooks/useActions';
import {useAppStore} from '../hooks/useAppStore';
import type {AppState} from '../state/types';
import {Screens} from './Screens';
import type {ScreenName} from './types';

type Start = AppState['firstScreen'];

const STACKS: Record<Start, ScreenName[]> = {
  picker: ['Climbers'],
  home: ['Home'],
  practice: ['Home', 'Practice'],
};

/** Opens the first screen once the storage is read, and starts over after a crash. */
export function Launch() {
  const actions = useActions();
  const status = useAppStore(state => state.status);
  const firstScreen = useAppStore(state => state.firstScreen);
  const [restart, setRestart] = useState<Start>();
  // There a toast would cover the camp's own patch, so it waits.
  const [isOnResult, setIsOnResult] = useState(false);

  if (status === 'launching') {
    return <Splash />;
  }
  if (status === 'failed') {
    return <UnreadScreen onRetry={actions.launch} />;
  }

  const routes = STACKS[restart ?? firstScreen].map(name => ({name}));
  return (
    <NoticeFrame>
      <ErrorBoundary
        onError={actions.discardProblem}
        fallbackRender={({resetErrorBoundary}) => (
          <CrashScreen
            onRestart={start => {
              setRestart(start);
              setIsOnResult(false);
              resetErrorBoundary();
            }}
          />
        )}>
        <NavigationContainer
          theme={DarkTheme}
          initialState={{routes}}
          onStateChange={state =>
            setIsOnResult(state?.routes.at(-1)?.name === 'TestResult')
          }
          documentTitle={{enabled: false}}>
          <Screens />
        </NavigationContainer>
        {!isOnResult && <NewPatches />}
      </ErrorBoundary>
    </NoticeFrame>
  );
}
