import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Arrive } from '../../components/Arrive';
import { Button } from '../../components/Button';
import { Byline } from '../../components/Byline';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { HeroWave } from '../../components/wave/HeroWave';
import { feelingName } from '../../i18n/moodWords';
import { useLocale, useT } from '../../i18n/useT';
import { markSuggestions, type Offer } from '../../services/coach/recommend';
import { space } from '../../theme/sizes';
import { LowMoodCard } from '../care/LowMoodCard';
import type { ScreenProps } from '../routes';
import { useAction } from '../shared/useAction';
import { ActionCard } from './ActionCard';
import { useOffer } from './useOffer';

type Outcome = 'done' | 'shown' | 'dismissed';

/** With every card dismissed, the wave has the screen to itself. */
const WAVE_SHARE_OF_HEIGHT: Record<Outcome, number> = { done: 0.12, shown: 0.12, dismissed: 0.22 };

function outcomeOf({ suggestions }: Offer): Outcome {
  const statuses = suggestions.map(({ status }) => status);
  return (['done', 'shown'] as const).find((status) => statuses.includes(status)) ?? 'dismissed';
}

function Saved(offer: Offer): ReactElement {
  const { entry } = offer;
  const outcome = outcomeOf(offer);
  const t = useT('recommendation');
  const feeling = feelingName(useLocale(), entry);
  const size = Math.round(useWindowDimensions().height * WAVE_SHARE_OF_HEIGHT[outcome]);
  return (
    <Column gap="md" style={styles.saved}>
      <HeroWave mood={entry} size={size} />
      <Column centred gap="xs">
        <Byline icon={Check} text={t('saved', { feeling })} />
        <Heading variant="title" centred>
          {t(`heading.${outcome}`)}
        </Heading>
        {outcome === 'dismissed' && (
          <Text tone="muted" centred>
            {t('dismissedBody')}
          </Text>
        )}
      </Column>
    </Column>
  );
}

function Cards({ suggestions }: Offer): ReactElement {
  const t = useT('recommendation');
  const mark = useAction(markSuggestions);
  const dismissed = suggestions.filter(({ status }) => status === 'dismissed').map(({ id }) => id);
  return (
    <>
      {suggestions
        .filter(({ id }) => !dismissed.includes(id))
        .map((suggestion) => (
          <Arrive key={suggestion.id}>
            <ActionCard suggestion={suggestion} />
          </Arrive>
        ))}
      {dismissed.length > 0 && (
        <Button
          compact
          look="plain"
          label={t('bringBack')}
          onPress={() => mark.mutate({ ids: dismissed, status: 'shown' })}
        />
      )}
    </>
  );
}

export function RecommendationScreen({
  route,
  navigation,
}: ScreenProps<'Recommendation'>): ReactElement {
  const t = useT('recommendation');
  const query = useOffer(route.params.entryId);
  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });
  return (
    <Screen footer={<Button look="soft" label={t('backHome')} onPress={goHome} />}>
      <Loaded query={query}>
        {(offer) =>
          offer && (
            <Column gap="md" style={outcomeOf(offer) === 'dismissed' && styles.alone}>
              <Saved {...offer} />
              <LowMoodCard />
              <Cards {...offer} />
            </Column>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saved: { paddingTop: space.xl, paddingBottom: space.sm },
  alone: { flexGrow: 1, justifyContent: 'center' },
});
