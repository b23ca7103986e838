import { View } from 'react-native';

import { type Language, LANGUAGE_LABELS, LANGUAGES, MESSAGE_KINDS, STAGE_LABELS, t, templateOf } from '@parchi/rules';
import { ChipChoice, Heading, ListRow, Text } from '@parchi/widgets';

import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useMutation } from '../../hooks/useMutation';
import { useShop } from '../../hooks/useShop';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

export function MessagesScreen({ navigation }: ScreenProps<'Messages'>) {
  const shop = useShop();
  const updateShop = useMutation(recordsApi.endpoints.updateShop);
  const choose = useAction(t('The language was not changed'), (language: Language) => updateShop({ language }));

  return (
    <Screen title={t('Messages')}>
      <Heading>{t('Language')}</Heading>
      <ChipChoice
        label={t('Language')}
        options={LANGUAGES}
        labels={LANGUAGE_LABELS}
        value={shop.language}
        onChange={choose}
      />
      <Text kind="caption" tone="secondary">
        {t(
          'A template that you have edited stays as you wrote it. A customer who has chosen another language gets the built-in text of that language.',
        )}{' '}
        {t('The built-in Hindi and Hinglish wording is model-made.')}
      </Text>
      <Heading>{t('Templates')}</Heading>
      <View>
        {MESSAGE_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={shop.templates[kind] ? 'pencil-outline' : 'message-text-outline'}
            title={shop.templates[kind] ? t('{title} (edited)', { title: STAGE_LABELS[kind] }) : STAGE_LABELS[kind]}
            onPress={() => navigation.navigate('Template', { kind })}
          >
            <Text kind="caption" tone="secondary" numberOfLines={2}>
              {templateOf(shop, kind).text}
            </Text>
          </ListRow>
        ))}
      </View>
    </Screen>
  );
}
