import { TextInput } from 'react-native';

export function installPreviewPatches(): void {
  // The bottom sheet calls this on blur, and react-native-web has only the older name.
  const inputState = TextInput.State as unknown as Record<string, unknown>;
  inputState.currentlyFocusedInput ??= inputState.currentlyFocusedField;

  // A phone draws neither a focus ring around a field nor a permanent scroll bar.
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none } * { scrollbar-width: none }';
  // A phone's multiline field grows with its text.
  style.textContent += ' textarea { field-sizing: content }';
  document.head.append(style);
}
