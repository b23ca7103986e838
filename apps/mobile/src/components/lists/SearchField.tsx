import { StyleSheet } from 'react-native';

import { t } from '@parchi/rules';
import { Box, Field, type FieldProps, space } from '@parchi/widgets';

export function SearchField(props: Omit<FieldProps, 'label'>) {
  return (
    <Box style={styles.search}>
      <Field
        label={t('Search')}
        placeholder={t('Name, phone, model, IMEI or job')}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
    </Box>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.m, paddingBottom: space.s } });
