import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Platform } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetBody } from '../../components/sheet/SheetBody';
import { Tile } from '../../components/Tile';
import { monospaceFonts, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { showSuccessToast } from '../../utils/toasts';

const SHOWN_ONCE_MESSAGE = 'This password is shown only once.';
// The server does not store the password, so a retried request cannot return it.
const LOST_MESSAGE =
  'The password was lost on the way. Use “Reset password” on the dealer to get a new one.';

export function TemporaryPasswordSheet({ title, dealer: { email, temporaryPassword }, onClose }) {
  const styles = useStyles();

  async function copyPassword() {
    await setStringAsync(temporaryPassword);
    showSuccessToast('Password copied');
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <SheetBody>
        <Column gap="sm" align="center">
          <Tile icon={Check} tone="green" size="largeAvatar" isRound />
          <AppText variant="figure" align="center" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            They sign in as {email}
            {temporaryPassword && ' with'}
          </AppText>
        </Column>
        {temporaryPassword && (
          <Row style={styles.password}>
            <AppText variant="figure" selectable style={styles.passwordText}>
              {temporaryPassword}
            </AppText>
            <IconButton icon={Copy} label="Copy password" onPress={copyPassword} />
          </Row>
        )}
        <Notice
          tone="amber"
          icon={EyeOff}
          message={temporaryPassword ? SHOWN_ONCE_MESSAGE : LOST_MESSAGE}
        />
        <Button label="Done" onPress={onClose} />
      </SheetBody>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  password: {
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  passwordText: { flex: 1, fontFamily: Platform.select(monospaceFonts), fontWeight: 'bold' },
}));
