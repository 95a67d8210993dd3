import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';

import { sizes } from '../constants/theme';
import { renderScreenLayout } from '../context/FirstFrameContext';
import { useTheme } from '../context/ThemeContext';
import { DrawerContent } from './DrawerContent';
import { DRAWER_SCREENS } from './modules';

const Drawer = createDrawerNavigator();

const renderDrawerContent = (props) => <DrawerContent {...props} />;

export function ModuleDrawer() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.backdrop,
        drawerStyle: {
          width: Math.min(sizes.drawer, width - sizes.touchTarget),
          backgroundColor: colors.brand,
        },
      }}
    >
      {Object.entries(DRAWER_SCREENS).map(([name, component]) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
