import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

export function PasswordField({ isNew, ...props }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide the characters' : 'Show the characters'}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -spacing.sm } });
