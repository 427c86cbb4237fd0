import type { Store } from '@food-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentStore, useOwnStores } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useAppState';
import { useStoreSentence } from '@/hooks/useStoreSentence';
import { useText } from '@/hooks/useText';
import { storeChosen } from '@/store/preferencesSlice';
import { colors, layout, radius, space } from '@/styles/tokens';

type StoreSwitcherProps = { onDone: () => void };

export function StoreSwitcher({ onDone }: StoreSwitcherProps) {
  const words = useText().hours.switcher;
  const dispatch = useAppDispatch();
  const stores = useOwnStores();
  const current = useCurrentStore();
  const [open, setOpen] = useState(false);
  if (!current) return null;

  const finish = (): void => {
    setOpen(false);
    onDone();
  };

  return (
    <View role="group" aria-label={words.stores} style={styles.switcher}>
      <Touchable
        aria-label={words.open(current.name)}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <StoreLines
          store={current}
          icon={open ? 'chevron-up' : 'chevron-down'}
        />
      </Touchable>
      {open && (
        <>
          {stores
            .filter(({ id }) => id !== current.id)
            .map((store) => (
              <Touchable
                key={store.id}
                onPress={() => {
                  dispatch(storeChosen(store.id));
                  finish();
                }}
                style={[styles.row, styles.choice]}
              >
                <StoreLines store={store} icon="chevron-right" />
              </Touchable>
            ))}
          <Touchable
            onPress={() => {
              finish();
              router.push('/vendor/onboarding');
            }}
            style={[styles.row, styles.choice]}
          >
            <Icon name="plus" color={colors.white} />
            <Text variant="strong" color={colors.white}>
              {words.add}
            </Text>
          </Touchable>
        </>
      )}
    </View>
  );
}

type StoreLinesProps = { store: Store; icon: IconName };

function StoreLines({ store, icon }: StoreLinesProps) {
  const sentence = useStoreSentence(store);
  return (
    <>
      <View style={styles.lines}>
        <Text variant="strong" color={colors.white} numberOfLines={2}>
          {store.name}
        </Text>
        <Text variant="small" color={colors.drawerActive}>
          {sentence}
        </Text>
      </View>
      <Icon name={icon} color={colors.white} />
    </>
  );
}

const rule = 'rgba(255, 255, 255, 0.28)';

const styles = StyleSheet.create({
  switcher: { borderRadius: radius.entry, borderWidth: 1, borderColor: rule },
  row: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  choice: { borderTopWidth: 1, borderColor: rule },
  lines: { flex: 1 },
});
