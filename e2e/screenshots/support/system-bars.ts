export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

/** Returns CSS that draws a status bar and a home indicator, to show what would lie under them. */
export function buildSystemBarStyle({ top, bottom }: SafeAreaInsets, clockTime: string): string {
  return `
    html::before, html::after {
      position: fixed; z-index: 1; mix-blend-mode: difference; pointer-events: none;
    }
    html::before {
      content: '${clockTime}'; top: 0; left: 32px; color: white;
      font: 14px/${top}px Inter_600SemiBold;
    }
    html::after {
      content: ${bottom > 0 ? "''" : 'none'}; bottom: 8px; left: 33%; width: 34%; height: 5px;
      border-radius: 3px; background: white;
    }`;
}
