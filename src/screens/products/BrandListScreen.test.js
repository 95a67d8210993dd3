import { screen, waitFor } from '@testing-library/react-native';

import { fireAndSettle, pressButton, pressText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

test('a brand deactivated in its sheet is listed as inactive', async () => {
  await renderApp({ module: 'Products' });
  await pressButton('Brands');
  await pressText('Voltra');

  await fireAndSettle(screen.getByLabelText('Active'), 'valueChange', false);
  await pressButton('Save changes');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Voltra/ })).toHaveTextContent(/Inactive/),
  );
});
