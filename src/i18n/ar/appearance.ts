export const appearance = {
  title: 'المظهر',
  theme: 'اللون',
  themeNames: {
    teal: 'فيروزي',
    green: 'أخضر',
    slate: 'كحلي',
    indigo: 'نيلي',
    blue: 'أزرق',
    night: 'ليلي',
  },
};
