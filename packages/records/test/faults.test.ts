import { testFaults } from './faults/testFaults';

describe.each(['save', 'payment', 'refund', 'handover', 'firstMigration', 'secondMigration'])('%s', (name) => {
  testFaults(require.resolve('./faults/scenarios'), name);
});
