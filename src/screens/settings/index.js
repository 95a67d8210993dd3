import { SettingsScreen } from './SettingsScreen';

export const settingsModule = { drawerScreens: { Settings: SettingsScreen } };
