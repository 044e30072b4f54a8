export const reminders = {
  title: 'التذكير اليومي',
  description: 'يذكّرك بصفحات وِردك، ولا يصلك إن أتممته',
  enable: 'ذكّرني',
  blocked: { label: 'الإشعارات متوقفة', description: 'اسمح بها من إعدادات هاتفك' },
  notification: {
    title: 'وِرد اليوم',
    body_zero: 'للمراجعة: {{pages}}',
    body_one: 'صفحة واحدة للمراجعة: {{pages}}',
    body_two: 'صفحتان للمراجعة: {{pages}}',
    body_few: '{{count, number}} صفحات للمراجعة: {{pages}}',
    body_many: '{{count, number}} صفحة للمراجعة: {{pages}}',
    body_other: '{{count, number}} صفحة للمراجعة: {{pages}}',
  },
};
