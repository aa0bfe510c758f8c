import {
  AccessibilityInfo,
  BackHandler,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** What `forwardRef` returns, as react-native-web's components are. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): unknown;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** The browser's font size stands in for the phone's, which react-native-web fixes at 1. */
function installFontScale(): void {
  const browserFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = browserFontSize / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) return;

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

export function installPreviewPatches(): void {
  installFontScale();

  // The bottom sheet calls this on blur, and react-native-web has only the older name.
  const inputState = TextInput.State as unknown as Record<string, unknown>;
  inputState.currentlyFocusedInput ??= inputState.currentlyFocusedField;

  // react-native-web lacks these two.
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
  AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;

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
