import { Redirect } from 'expo-router';
import { useTeam } from '@/data/team';
import { pathTo } from '../shell/paths';

export const ToToday = () => <Redirect href={pathTo(useTeam().team.id, 'today')} />;
