import { BackHandler, TextInput } from 'react-native';

export function installPreviewPatches(): void {
  // The bottom sheet calls this on blur, and react-native-web has only the older name.
  const inputState = TextInput.State as unknown as Record<string, unknown>;
  inputState.currentlyFocusedInput ??= inputState.currentlyFocusedField;

  // The Escape key stands in for Android's Back.
  BackHandler.addEventListener = (_eventName, onBack) => {
    const handleKey = ({ key, timeStamp }: KeyboardEvent): void => {
      if (key === 'Escape') onBack({ type: 'hardwareBackPress', timeStamp });
    };
    document.addEventListener('keyup', handleKey);
    return { remove: () => document.removeEventListener('keyup', handleKey) };
  };

  // A phone draws neither a focus ring around a field nor a permanent scroll bar.
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none } * { scrollbar-width: none }';
  // A phone's multiline field grows with its text.
  style.textContent += ' textarea { field-sizing: content }';
  document.head.append(style);
}
