import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { space } from '../../theme/sizes';
import { useOpenLink } from '../shared/useOpenLink';
import { type Credit, CREDITS } from './credits';

function Licence({ licence, credit, text }: Credit): ReactElement {
  const t = useT('about');
  const openLink = useOpenLink();
  return (
    <>
      <Text variant="caption" selectable>
        {[credit, text].filter(Boolean).join('\n\n')}
      </Text>
      {!text && (
        <Button
          compact
          look="soft"
          label={t('readOnline')}
          onPress={() => openLink(`https://spdx.org/licenses/${licence}.html`)}
        />
      )}
    </>
  );
}

export function LicencesScreen(): ReactElement {
  const t = useT('about');
  const [opened, setOpened] = useState<Credit>();
  return (
    <Screen isFixed header={<Header title={t('licences')} />}>
      <FlashList
        data={CREDITS}
        extraData={opened}
        getItemType={(item) => typeof item}
        contentContainerStyle={styles.list}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Heading style={styles.group}>{t(`group.${item}`)}</Heading>
          ) : (
            <ListRow
              label={item.name}
              detail={item.licence}
              isExpanded={item === opened}
              onPress={() => setOpened(item === opened ? undefined : item)}
            >
              {item === opened && <Licence {...item} />}
            </ListRow>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.xs },
  group: { paddingHorizontal: space.lg, paddingTop: space.xl, paddingBottom: space.sm },
});
