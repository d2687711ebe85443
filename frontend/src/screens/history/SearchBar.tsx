import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { useInputLook } from '../../components/useInputLook';
import { useT } from '../../i18n/useT';
import { radius, size, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { FilterSheet, type ChoicesProps } from './FilterSheet';

export function SearchBar({ choices, onChange }: ChoicesProps): ReactElement {
  const t = useT('history');
  const styles = useStyles();
  const [isFiltering, setIsFiltering] = useState(false);
  const filterCount = choices.situations.length + choices.feelings.length;
  const search = (text: string): void => onChange({ ...choices, text });
  const openFilters = (): void => setIsFiltering(true);

  return (
    <Row>
      <Row grow style={styles.box}>
        <TextInput
          {...useInputLook()}
          aria-label={t('searchLabel')}
          placeholder={t('search')}
          enterKeyHint="search"
          autoCorrect={false}
          value={choices.text}
          onChangeText={search}
          style={styles.input}
        />
        <View style={styles.lens}>
          <Icon of={Search} tone="muted" size={size.controlIcon} />
        </View>
        {choices.text !== '' && (
          <View style={styles.clear}>
            <IconButton bare icon={X} label={t('clearSearch')} onPress={() => search('')} />
          </View>
        )}
      </Row>
      {filterCount === 0 ? (
        <IconButton icon={ListFilter} label={t('filters')} onPress={openFilters} />
      ) : (
        <Chip
          icon={ListFilter}
          label={t('filtersOn', { count: filterCount })}
          onPress={openFilters}
        />
      )}
      <FilterSheet
        choices={choices}
        onChange={onChange}
        isOpen={isFiltering}
        onClose={() => setIsFiltering(false)}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colours, font }) => ({
  box: { borderRadius: radius.sheet, backgroundColor: colours.soft },
  input: {
    ...font('body'),
    lineHeight: undefined, // On iOS it would push a single line below the middle.
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingLeft: space.hero,
    paddingRight: size.touch,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    color: colours.ink,
  },
  clear: { position: 'absolute', right: 0 },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
}));
