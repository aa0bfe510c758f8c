import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, TextField, Touchable } from '@/components';
import { SIZES } from '@/theme';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <TextField
        label={t('history.search.label')}
        placeholder={t('history.search.placeholder')}
        variant="pill"
        value={query}
        onChangeText={onChangeQuery}
        autoFocus
        autoCapitalize="none"
        // On iOS, accepting a correction would replace a name that is spelled as in the diary.
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={[styles.accessory, styles.leading]}>
        <Icon glyph={Search} size={18} color="textMuted" />
      </View>
      {query !== '' && (
        <Touchable
          label={t('history.search.clear')}
          onPress={() => onChangeQuery('')}
          style={[styles.accessory, styles.trailing]}
        >
          <Icon glyph={CircleX} size={18} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: SIZES.touchTarget },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leading: { left: 2, pointerEvents: 'none' },
  trailing: { right: 0 },
});
