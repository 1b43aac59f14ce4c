import type { HistoryRow } from '@giftcards/rules';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NotLoaded } from '@/components/shell/Loaded';
import { List, Panel, Placeholder } from '@/components/ui';
import type { Read } from '@/lib/reads/read';
import { TransactionRow, type RowView } from './TransactionRow';

interface Props {
  read: Read<HistoryRow[]> & { loadMore?: () => void };
  view?: RowView;
  empty: { title: string; advice?: string };
  chosenId?: string;
  onOpen: (row: HistoryRow) => void;
}

export function TransactionList({ read, view, empty, chosenId, onOpen }: Props): ReactElement {
  return (
    <Panel flush className="flex-1">
      {read.data === undefined ? (
        <NotLoaded read={read} />
      ) : read.data.length === 0 ? (
        <Placeholder icon={History} {...empty} />
      ) : (
        <View className="-mt-px flex-1">
          <List
            testID="history-list"
            data={read.data}
            extraData={chosenId}
            keyExtractor={(row) => row.id}
            onEndReached={read.loadMore}
            onEndReachedThreshold={2}
            renderItem={({ item }) => (
              <TransactionRow
                row={item}
                view={view}
                chosen={item.id === chosenId}
                onOpen={onOpen}
              />
            )}
          />
        </View>
      )}
    </Panel>
  );
}
