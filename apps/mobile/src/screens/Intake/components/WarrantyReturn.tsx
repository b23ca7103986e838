import { StyleSheet } from 'react-native';

import { chooseWarranty, describeWarranty, dropWarranty, isUnderWarranty, type PastJob, t } from '@parchi/rules';
import { Chip, HStack, space, Text } from '@parchi/widgets';

import { useNow } from '../../../hooks/useNow';
import { useDraft, useIntake } from '../draftContext';

/** One tap takes the device in at no charge, and another takes that back. Edit intake can only undo the link. */
export function WarrantyReturn({ earlier }: { earlier: PastJob[] }) {
  const { kind, change, current } = useIntake();
  const linked = useDraft(({ warrantyOf }) => warrantyOf);
  const now = useNow();
  const delivered = earlier.filter(({ status }) => status === 'delivered');
  const covering = kind === 'fresh' ? delivered.find((job) => isUnderWarranty(job, now)) : undefined;
  const described = covering ?? delivered[0];
  const warranty = described ? describeWarranty(described, now) : '';
  const jobNumber = linked || covering?.jobNumber;
  if (!jobNumber && !warranty) return null;

  return (
    <HStack style={styles.row}>
      <Text kind="caption" tone={jobNumber ? 'good' : 'secondary'} style={styles.words}>
        {linked ? t('Covered by {jobNumber}', { jobNumber: linked }) : warranty}
      </Text>
      {jobNumber && (
        <Chip
          label={t('Warranty return')}
          chosen={linked !== ''}
          onPress={() => change(covering && !linked ? chooseWarranty(current(), covering) : dropWarranty(current()))}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  // Close under the job that it speaks of.
  row: { marginVertical: -space.xs, paddingLeft: space.xs },
  words: { flexGrow: 1, flexBasis: 140 },
});
