import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ConfirmationProvider } from '../components/ConfirmationProvider';
import { renderScreenLayout } from '../context/FirstFrameContext';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePrefetch } from '../hooks/usePrefetch';
import { ModuleDrawer } from './ModuleDrawer';
import { listPrefetchRequests, STACK_SCREENS } from './modules';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

// Every screen is a card: a native modal would cover the sheets, dialogs and toasts.
const navigator = (
  <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
    <Stack.Screen name="Modules" component={ModuleDrawer} />
    {Object.entries(STACK_SCREENS).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export function AdminNavigator({ openSocket }) {
  useLiveUpdates(openSocket);
  usePrefetch(listPrefetchRequests);

  return (
    <ThemedNavigationContainer>
      <ConfirmationProvider>{navigator}</ConfirmationProvider>
    </ThemedNavigationContainer>
  );
}
