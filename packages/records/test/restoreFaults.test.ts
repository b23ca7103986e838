import { testFaults } from './faults/testFaults';

describe.each(['format2', 'format1'])('restore of %s', (name) =>
  testFaults(require.resolve('./faults/restoreScenario'), name),
);
