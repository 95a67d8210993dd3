import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';

/** The device's date or time picker, themed. It is its own window, so it hides with the session. */
export function SystemDatePicker(props) {
  const { DatePicker } = useDeviceServices();
  const { colors, isDark } = useTheme();
  if (!useSession().isSignedIn) return null;

  return (
    <DatePicker
      isDark={isDark}
      accentColor={colors.chartRed}
      surfaceColor={colors.card}
      backdropColor={colors.backdrop}
      {...props}
    />
  );
}
