import { RTL_MARK } from '../bidi';

export const widgets = {
  // Without the mark, the two numbers and the slash form one left-to-right run.
  ratio: `{{doneCount, number}}${RTL_MARK}/{{assignedCount, number}}`,
  count_zero: '{{doneCount, number}} من {{count, number}} صفحة',
  count_one: '{{doneCount, number}} من صفحة واحدة',
  count_two: '{{doneCount, number}} من صفحتين',
  count_few: '{{doneCount, number}} من {{count, number}} صفحات',
  count_many: '{{doneCount, number}} من {{count, number}} صفحة',
  count_other: '{{doneCount, number}} من {{count, number}} صفحة',
  revision: 'وِرد اليوم',
  nextPage: 'الصفحة التالية',
  allDone: 'اكتمل الوِرد',
  nothingDue: 'لا وِرد اليوم',
  paused: 'توقف مؤقت',
  openApp: 'افتح دَوْر',
  openAppReason: 'لترى وِرد اليوم',
};
