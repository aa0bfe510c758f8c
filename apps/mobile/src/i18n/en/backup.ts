export const backup = {
  offer: {
    link: 'Restore or import a diary',
  },
} as const;
