export const settings = { revision: 'المراجعة' };
