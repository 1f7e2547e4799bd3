import { ScrollView } from 'react-native';

import { RowCard } from '../ui/card';
import { Header } from '../ui/header';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

/** A scrolling screen of cards. `action` sits at the end of the header. */
export function SettingsPage({ title, action, children }) {
  return (
    <Screen className="bg-background">
      <Header title={title}>{action}</Header>
      <ScrollView contentContainerClassName="grow gap-2.5 px-4 pb-4 pt-1">{children}</ScrollView>
    </Screen>
  );
}

export function SettingsSection({ label, children }) {
  return (
    <>
      <Text role="heading" variant="small" weight="600" color="text-muted" className="mt-1 px-1.5">
        {label}
      </Text>
      <RowCard>{children}</RowCard>
    </>
  );
}

export function SettingsNote({ text }) {
  return (
    <Text variant="small" color="text-muted" className="px-1.5">
      {text}
    </Text>
  );
}
