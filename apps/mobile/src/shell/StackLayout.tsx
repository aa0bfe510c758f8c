import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useColors } from '@/theme';

interface StackOptions {
  headerShown: boolean;
  contentStyle: { backgroundColor: string };
}

export function useStackOptions(): StackOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}

export function StackLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
