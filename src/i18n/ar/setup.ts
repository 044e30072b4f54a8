export const setup = {
  title: 'ماذا تحفظ من القرآن؟',
  subtitle: 'اختر جزءًا أو سورة أو صفحات متفرقة',
  emptySelection: 'اختر صفحة على الأقل',
};
