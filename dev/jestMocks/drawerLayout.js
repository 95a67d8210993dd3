import { createContext } from 'react';

/** Shows the drawer's content at once; the library reveals it through animated props. */
function Drawer({ open, renderDrawerContent, children }) {
  return (
    <>
      {children}
      {open && renderDrawerContent()}
    </>
  );
}

module.exports = {
  Drawer,
  DrawerGestureContext: createContext(),
  DrawerProgressContext: createContext(),
};
