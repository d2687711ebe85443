import type { Plan } from '@pado/core/model/subscription';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { Press } from '../../components/Press';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import type { Offer } from '../../services/billing/offers';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';

interface PlanCardsProps {
  offers: Offer[];
  chosen: Plan;
  onChoose: (plan: Plan) => void;
}

export function PlanCards({ offers, chosen, onChoose }: PlanCardsProps): ReactElement {
  const t = useT('premium');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('plans')} style={styles.cards}>
      {offers.map(({ plan, displayPrice, percentSaved }) => {
        const isChosen = plan === chosen;
        return (
          <Press
            key={plan}
            role="radio"
            aria-checked={isChosen}
            haptic="tick"
            onPress={() => onChoose(plan)}
            style={[styles.card, isChosen && styles.chosen]}
          >
            <Row spread>
              <Text weight="semibold">{t(`plan.${plan}`)}</Text>
              <CheckMark isOn={isChosen} />
            </Row>
            <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.6}>
              {displayPrice}
            </Text>
            <Text variant="caption" weight="medium" tone={percentSaved ? 'primary' : 'muted'}>
              {percentSaved ? t('saves', { percent: percentSaved }) : t(`billed.${plan}`)}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ surfaces, isTextLarge }) => ({
  cards: { flexDirection: isTextLarge ? 'column' : 'row', gap: space.sm },
  card: {
    flex: isTextLarge ? undefined : 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    ...surfaces.outlined,
  },
  chosen: surfaces.chosen,
}));
