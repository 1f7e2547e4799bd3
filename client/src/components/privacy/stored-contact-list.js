import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { sortContactsByName } from '../../contacts/contact-search';
import { QueryFallback } from '../app/query-fallback';
import { Text } from '../ui/text';

/** Lists the contacts of a live query's `result` by name, under a `description`. */
export function StoredContactList({ result, description, emptyState, renderContact }) {
  const { data, error, retry } = result;
  const contacts = useMemo(() => data && sortContactsByName(data), [data]);
  if (!contacts) return <QueryFallback error={error} onRetry={retry} />;
  if (contacts.length === 0) return emptyState;
  return (
    <FlashList
      data={contacts}
      keyExtractor={(contact) => contact.userId}
      renderItem={({ item }) => renderContact(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Text variant="small" color="text-muted" className="px-4 pb-3">
          {description}
        </Text>
      }
    />
  );
}
