import { testFaults } from './faults/testFaults';

describe('backup', () => testFaults(require.resolve('./faults/backupScenario'), 'backup'));
