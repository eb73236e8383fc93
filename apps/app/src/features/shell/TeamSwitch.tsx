import { router } from 'expo-router';
import { useTeam } from '@/data/team';
import { Icon } from '@/ui/Icon';
import { flex } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { makeStyles, radius, useIsWide } from '@/ui/theme';

export function TeamSwitch() {
  const styles = useStyles();
  const { team } = useTeam();
  const tone = useIsWide() ? 'text' : 'muted';

  return (
    <Touchable
      aria-label={`${team.name}, switch team`}
      onPress={() => router.push('/teams')}
      style={styles.button}
    >
      <Text weight="semibold" tone={tone} numberOfLines={1} style={flex.shrink}>
        {team.name}
      </Text>
      <Icon name="chevron-down" size={15} tone={tone} strokeWidth={2.4} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ target }) => ({
  button: {
    minHeight: target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginLeft: -8,
    paddingHorizontal: 8,
    borderRadius: radius.control,
  },
}));
