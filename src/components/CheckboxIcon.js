import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from './Icon';

/** The box of a row whose role is "checkbox". */
export function CheckboxIcon({ isChecked }) {
  return (
    <Icon
      source={isChecked ? SquareCheck : Square}
      size="lg"
      color={isChecked ? 'link' : 'textSecondary'}
    />
  );
}
