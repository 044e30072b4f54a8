export const language = {
  title: 'اللغة',
  names: { system: 'لغة الهاتف', en: 'English', ar: 'العربية' },
  restartMessage: 'سيُعاد تشغيل دَوْر لتغيير اللغة، وتبقى صفحاتك وسجلّك كما هي.',
  restart: 'أعد التشغيل الآن',
};
