export const LEAVE_FLOW = { module: 'leave', defaultRule: 'direct_manager', sections: [], measure: 'days' };
