export const settings = { revision: 'المراجعة', storageUnreadable: 'تعذّر حساب المساحة المستخدمة.' };
