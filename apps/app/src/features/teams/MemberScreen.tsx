import { useLocalSearchParams } from 'expo-router';
import { ElementList } from '@/ui/ElementList';
import { EmptyState } from '@/ui/EmptyState';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { itemRows } from '../items/ItemRow';
import { ItemsScreen } from '../items/ItemsScreen';
import { QuickAddBar } from '../items/QuickAdd';
import { useOpenThenDone } from '../items/usePagedItems';
import { ListEnd } from '../shell/ListEnd';
import { useNavigate } from '../shell/useNavigate';
import { roleLabels, usePerson } from './useMembers';

export function MemberScreen() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const { upTo } = useNavigate();
  const { member, name, isGone } = usePerson(memberId);
  const { open, done, paging } = useOpenThenDone('assigneeId', memberId);

  return (
    <ItemsScreen title={name} adds={member && { assigneeId: memberId }}>
      <ElementList
        header={
          <>
            <ScreenHeader
              title={name}
              subtitle={member && roleLabels[member.role]}
              back={upTo('Team', 'team')}
            />
            <QuickAddBar />
          </>
        }
        elements={[
          open.length > 0 && <SectionHeader key="open" title="Open" />,
          ...itemRows(open),
          done.length > 0 && <SectionHeader key="done" title="Done" />,
          ...itemRows(done),
        ]}
        onEndReached={paging.loadMore}
        footer={
          <ListEnd
            paging={paging}
            isEmpty={open.length + done.length === 0}
            empty={
              <EmptyState
                icon="list"
                text={isGone ? 'This person is not in the team.' : `Nothing is on ${name}'s list yet.`}
              />
            }
          />
        }
      />
    </ItemsScreen>
  );
}
