export const welcome = {
  tagline: 'تعاهَد ما حفظت من القرآن',
  plan: 'وِرد يومي من الصفحات التي تحفظها',
  missedDays: 'إن فاتك يوم تعدّلت الخطة',
  offline: 'المصحف كاملًا دون اتصال، وبلا إعلانات',
  continueAsGuest: 'المتابعة دون حساب',
};
