import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';

import { ActionSheet } from '../sheet/ActionSheet';
import { HeaderButton } from './HeaderButton';

/** `actions` are those of ActionSheet; falsy entries are left out. */
export function HeaderMenu({ title, actions }) {
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter(Boolean);
  if (availableActions.length === 0) return null;

  return (
    <>
      <HeaderButton icon={EllipsisVertical} label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={title} actions={availableActions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
