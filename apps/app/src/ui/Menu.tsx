import { StyleSheet, View } from 'react-native';
import type { Action } from './action';
import { Dialog, type DialogProps } from './Dialog';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, type Tone } from './theme';

type MenuProps = Pick<DialogProps, 'open' | 'title' | 'onClose'> & {
  /** The menu calls `onClose` first. */
  actions: (false | (Action & { icon: IconName; tone?: Tone }))[];
};

export function Menu({ actions, ...dialog }: MenuProps) {
  return (
    <Dialog {...dialog} width={340}>
      <View style={styles.menu}>
        {actions
          .filter((action) => action !== false)
          .map(({ icon, label, tone, onPress }) => (
            <Touchable
              key={label}
              style={styles.action}
              onPress={() => {
                dialog.onClose();
                onPress();
              }}
            >
              <Icon name={icon} tone={tone ?? 'muted'} />
              <Text tone={tone}>{label}</Text>
            </Touchable>
          ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -10 },
  action: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
});
