import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

const MAX_QUERY_LENGTH = 200;

export function SearchField({ placeholder, value, onChangeText, style, ...inputProps }) {
  const styles = useStyles();
  return (
    <Row style={[styles.field, style]}>
      <Icon source={Search} color="textSecondary" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          size="sm"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
