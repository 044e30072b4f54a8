export const appearance = {
  title: 'Appearance',
  theme: 'Theme',
  themeNames: {
    teal: 'Teal',
    green: 'Green',
    slate: 'Slate',
    indigo: 'Indigo',
    blue: 'Blue',
    night: 'Night',
  },
} as const;
