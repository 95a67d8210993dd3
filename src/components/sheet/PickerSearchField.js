import { useState } from 'react';

import { SearchField } from '../SearchField';

/**
 * Keeps the text inside the sheet's portal. A `value` from outside arrives one commit late, so
 * TextInput would revert each keystroke natively, which moves the caret and ends IME composition.
 */
export function PickerSearchField({ placeholder, initialText, onChangeText }) {
  const [text, setText] = useState(initialText);

  function handleChangeText(newText) {
    setText(newText);
    onChangeText(newText);
  }

  return <SearchField placeholder={placeholder} value={text} onChangeText={handleChangeText} />;
}
