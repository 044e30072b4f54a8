import { isolateLtr } from '../bidi';

export const dataTransfer = {
  section: 'بياناتك',
  export: {
    label: 'تصدير إلى ملف',
    description: 'كل شيء عدا التسجيلات',
    pending: 'يجري إعداد الملف…',
    failed: 'تعذّر إنشاء الملف. تأكد من وجود مساحة في هاتفك ثم أعد المحاولة.',
  },
  import: {
    label: 'استيراد من ملف',
    description: 'يضيف ما صدّرته من دَوْر',
    pending: 'يجري الاستيراد…',
    imported: 'تم استيراد صفحاتك وسجلّك.',
    unchanged: 'كل ما في الملف موجود على هذا الهاتف.',
  },
  problems: {
    foreign: 'هذا الملف لم يُصدَّر من دَوْر. لم يتغيّر شيء.',
    newerVersion: 'هذا الملف من إصدار أحدث من دَوْر. حدّث التطبيق ثم استورده.',
    incomplete: 'الملف تالف أو ناقص، فأعد تصديره. لم يتغيّر شيء.',
    invalidValue: `الملف تالف عند ${isolateLtr('{{path}}')}، فأعد تصديره. لم يتغيّر شيء.`,
    tooLarge: 'حجم الملف يتجاوز {{maxMegabytes, number}} ميغابايت. لم يتغيّر شيء.',
    unreadable: 'تعذّرت قراءة نص الملف. اختر الملف الذي صدّره دَوْر.',
  },
  restore: {
    action: 'لك سجلّ سابق؟ استعِده',
    title: 'استعادة سجلّك',
    guestMessage: 'انقل صفحاتك ومراجعاتك من هاتف آخر.',
    accountMessage: `لا صفحات في الحساب ${isolateLtr('{{email}}')} بعد. إن كان لك بريد آخر فسجّل الخروج.`,
    signInDescription: 'إن كان لك حساب في دَوْر',
  },
};
