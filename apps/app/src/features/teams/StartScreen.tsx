import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useConnection } from '@/data/account';
import { pathTo } from '../shell/paths';
import { lastTeam } from './lastTeam';

export function StartScreen() {
  const { account } = useConnection();
  const [path, setPath] = useState<string>();

  useEffect(() => {
    void lastTeam(account).then((teamId) => setPath(teamId ? pathTo(teamId, 'today') : '/teams'));
  }, [account]);

  return path ? <Redirect href={path} /> : null;
}
