import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { StyleSheet, View } from 'react-native';

import type { CustomerListing } from '@parchi/records';
import { chooseCustomer, formatMoney, type Paise, t } from '@parchi/rules';
import { Button, Card, HStack, LabelledValue, space, Text, useAsk, usePresent } from '@parchi/widgets';

import { JobList } from '../../components/lists/JobList';
import { Loaded } from '../../components/Loaded';
import { MoreActions } from '../../components/MoreActions';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useMutation } from '../../hooks/useMutation';
import { useNewJob } from '../../hooks/useNewJob';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

import { detailOf } from './customerDetail';
import { EditCustomerSheet } from './EditCustomerSheet';

function Summary({ customer }: { customer: CustomerListing & { dues: Paise } }) {
  return (
    <View style={styles.summary}>
      <Card>
        <Text role="heading" aria-level={2} kind="title">
          {customer.name}
        </Text>
        <Text selectable tone="secondary">
          {detailOf(customer)}
        </Text>
        <LabelledValue
          label={t('Pending dues')}
          value={formatMoney(customer.dues)}
          tone={customer.dues > 0 ? 'danger' : 'text'}
        />
      </Card>
    </View>
  );
}

export function CustomerScreen({ navigation, route }: ScreenProps<'Customer'>) {
  const { customerId } = route.params;
  const query = recordsApi.useCustomerQuery(customerId);
  const deleteCustomer = useMutation(recordsApi.endpoints.deleteCustomer);
  const startJob = useNewJob();
  const present = usePresent();
  const ask = useAsk();

  const remove = useAction(t('The customer was not deleted'), async ({ name, jobCount }: CustomerListing) => {
    const question = { title: t('Delete {name}?', { name }), dismiss: t('Keep customer'), destructive: true };
    // One with jobs is refused, in words that say why.
    if (jobCount === 0 && !(await ask({ ...question, choices: { delete: t('Delete customer') } }))) return;
    await deleteCustomer(customerId);
    navigation.goBack();
  });

  const customer = query.error ? undefined : query.currentData;
  if (!customer) {
    return (
      <Screen title={t('Customer')}>
        <Loaded query={{ ...query, data: undefined }} />
      </Screen>
    );
  }

  const edit = async () => {
    const keptId = await present<string>((close) => <EditCustomerSheet customer={customer} close={close} />);
    if (keptId) navigation.setParams({ customerId: keptId });
  };
  return (
    <ActionSheetProvider>
      <Screen
        list
        title={t('Customer')}
        actions={<MoreActions items={[{ label: t('Delete customer'), run: () => remove(customer) }]} />}
        footer={
          <HStack>
            <Button label={t('Edit customer')} grow onPress={edit} />
            <Button
              label={t('New job')}
              icon="plus"
              look="filled"
              grow
              onPress={() => startJob(chooseCustomer(customer))}
            />
          </HStack>
        }
      >
        <JobList filter="all" search="" customerId={customerId} header={<Summary customer={customer} />} />
      </Screen>
    </ActionSheetProvider>
  );
}

const styles = StyleSheet.create({ summary: { padding: space.m } });
