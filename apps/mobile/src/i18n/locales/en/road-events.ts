export const roadEvents = {};
