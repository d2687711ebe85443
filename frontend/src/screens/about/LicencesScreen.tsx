import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/Section';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { useOpenLink } from '../shared/useOpenLink';
import { type Credit, CREDITS } from './credits';

const isCredit = (index: number): boolean => typeof CREDITS[index] === 'object';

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
  const styles = useStyles();
  const [opened, setOpened] = useState<Credit>();
  return (
    <Screen isFixed header={<Header title={t('licences')} />}>
      <FlashList
        data={CREDITS}
        extraData={opened}
        getItemType={(item) => typeof item}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <View style={styles.group}>
              <SectionLabel>{t(`group.${item}`)}</SectionLabel>
            </View>
          ) : (
            <View
              style={[
                styles.slice,
                !isCredit(index - 1) && styles.first,
                !isCredit(index + 1) && styles.last,
              ]}
            >
              <ListRow
                label={item.name}
                detail={item.licence}
                isExpanded={item === opened}
                onPress={() => setOpened(item === opened ? undefined : item)}
              >
                {item === opened && <Licence {...item} />}
              </ListRow>
            </View>
          )
        }
      />
    </Screen>
  );
}

// The list is too long for `ListGroup`, so each row draws its own slice of the card.
const useStyles = themedStyles(({ surfaces, gutter }) => ({
  list: { paddingHorizontal: gutter },
  group: { paddingVertical: space.sm },
  slice: { ...surfaces.outlined, overflow: 'hidden', borderTopWidth: 0, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
