import { IconButton } from '../IconButton';

export function HeaderButton(props) {
  return <IconButton color="onBrand" size="lg" {...props} />;
}
