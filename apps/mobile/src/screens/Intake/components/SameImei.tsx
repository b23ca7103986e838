import { StyleSheet } from 'react-native';

import { chooseSameImei, identifiesDevice, t } from '@parchi/rules';
import { Box, Chip, space } from '@parchi/widgets';

import { useIntake } from '../draftContext';
import { useJobsOnModel } from '../useEarlierJobs';

/** Offers the stored IMEI by its last digits. It is never filled unasked: this may be another handset of the model. */
export function SameImei({ serial }: { serial?: boolean }) {
  const { change, focus } = useIntake();
  const earlier = useJobsOnModel().find(({ imei }) => identifiesDevice(imei));
  if (!earlier?.imei) return null;
  const end = earlier.imei.slice(-4);
  return (
    <Box style={styles.offer}>
      <Chip
        label={serial ? t('Same serial …{end}', { end }) : t('Same IMEI …{end}', { end })}
        onPress={() => {
          change(chooseSameImei(earlier));
          focus('problem');
        }}
      />
    </Box>
  );
}

const styles = StyleSheet.create({ offer: { maxWidth: '45%', marginLeft: space.s, marginBottom: space.xs } });
