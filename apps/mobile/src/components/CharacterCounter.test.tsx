import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import '@/i18n';
import { CharacterCounter } from './CharacterCounter';

test('tells the screen reader once that the limit has been passed', () => {
  const { rerender } = render(<CharacterCounter length={100} maxLength={100} />);

  rerender(<CharacterCounter length={102} maxLength={100} />);
  rerender(<CharacterCounter length={103} maxLength={100} />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    [expect.stringContaining('2'), { queue: true }],
  ]);
});
