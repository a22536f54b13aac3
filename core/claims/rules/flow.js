export const CLAIM_FLOW = { module: 'claim', defaultRule: 'direct_manager', sections: [], measure: 'money' };
