import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { space } from '../../theme/sizes';
import { useRouter, type Routes } from '../routes';

type EntriesLinkProps = Pick<ListRowProps, 'label' | 'detail'> & Routes['EntryList'];

/** The foot of a chart's card, which leads to the entries behind it. */
export function EntriesLink({ title, of, ...row }: EntriesLinkProps): ReactElement {
  const router = useRouter();
  return (
    <View style={styles.foot}>
      <ListRow {...row} onPress={() => router.navigate('EntryList', { title, of })} />
    </View>
  );
}

const styles = StyleSheet.create({ foot: { margin: -space.lg, marginTop: 0 } });
