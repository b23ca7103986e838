import { testFaults } from './faults/testFaults';

testFaults(require.resolve('./faults/upgradeScenario'), 'upgrade');
