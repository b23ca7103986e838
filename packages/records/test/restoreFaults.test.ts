import { testFaults } from './faults/testFaults';

describe('restore', () => testFaults(require.resolve('./faults/restoreScenario'), 'restore'));
