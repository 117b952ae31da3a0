export const TEST_ADDRESS = 'paddler@drywake.test';
