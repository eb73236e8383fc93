import { View } from 'react-native';
import { countLabel } from './countLabel';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { makeStyles, radius, type TextTone, useIsWide } from './theme';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  tone?: TextTone;
  count?: number;
};

export function IconButton({ icon, label, tone, count = 0, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  const isWide = useIsWide();

  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={isWide ? 18 : 22} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text tone="onAccent" weight="bold" maxFontSizeMultiplier={1.2} style={styles.count}>
            {countLabel(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  button: {
    width: target,
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.45 },
  badge: {
    position: 'absolute',
    top: target / 2 - 18,
    right: target / 2 - 19,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  count: { fontSize: 11, lineHeight: 17 },
}));
