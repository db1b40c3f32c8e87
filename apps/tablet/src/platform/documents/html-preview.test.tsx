import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';

import { HtmlPreview } from './html-preview';

jest.mock('./load-fonts', () => ({ loadFonts: () => Promise.reject(new Error('The font is unreadable')) }));

test('a font that cannot be loaded shows an error instead of a blank preview', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  render(
    <ErrorBoundary fallback={<Text>Preview failed</Text>}>
      <HtmlPreview html="" title="Quote" />
    </ErrorBoundary>,
  );

  expect(await screen.findByText('Preview failed')).toBeTruthy();
});
