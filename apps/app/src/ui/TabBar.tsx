import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { makeStyles } from './theme';

export const TAB_BAR_HEIGHT = 58;

export type Tab = { label: string; icon: IconName; active: boolean; onPress: () => void };

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ label, icon, active, onPress }) => (
        <Touchable
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={active}
          onPress={onPress}
          style={styles.tab}
        >
          <Icon name={icon} size={22} tone={active ? 'accent' : 'muted'} />
          <Text
            tone={active ? 'accent' : 'muted'}
            weight={active ? 'semibold' : 'medium'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    outlineOffset: -3,
  },
  label: { fontSize: 11, lineHeight: 14 },
}));
