import { useLocalSearchParams } from 'expo-router';
import { useRow } from '@/data/team';
import { TeamScreen } from '../shell/TeamScreen';
import { useNavigate } from '../shell/useNavigate';
import { ItemDetail } from './ItemDetail';

export function ItemScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { backTo } = useNavigate();

  return (
    <TeamScreen title={useRow('item', itemId)?.title ?? 'Item'}>
      <ItemDetail key={itemId} itemId={itemId} close={backTo('Back', 'list')} />
    </TeamScreen>
  );
}
