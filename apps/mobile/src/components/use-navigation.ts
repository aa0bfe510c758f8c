import { router, useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that closes every screen above the Diary tab and selects it. Until onboarding
 * is finished, it leads there instead. `router.dismissTo` pops only one stack and keeps the tab.
 */
export function useNavigateToDiary(): () => void {
  const navigation = useNavigationContainerRef();

  return useCallback(() => {
    // The app's stack lists only the routes that its guards allow.
    const routeNames = navigation.getRootState().routes[0]?.state?.routeNames;
    // A navigator marks the `params` object as consumed, so each call needs a new one.
    const payload = routeNames?.includes('onboarding')
      ? { name: 'onboarding' }
      : { name: '(main)', params: { screen: '(tabs)', pop: true, params: { screen: 'index' } } };
    navigation.dispatch({ type: 'POP_TO', payload });
  }, [navigation]);
}

/** A screen that was opened by a link has nothing beneath it, so it returns to the diary. */
export function useNavigateBack(): () => void {
  const navigateToDiary = useNavigateToDiary();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else navigateToDiary();
  }, [navigateToDiary]);
}
