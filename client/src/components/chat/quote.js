import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMessage } from './describe-message';
import { getContactFirstName } from '../../contacts/names';
import { MessageActionContext } from '../message-actions/action-context';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const TONES = {
  surface: {
    fill: 'bg-surface-variant',
    bar: 'bg-primary',
    titleColor: 'primary',
    textColor: 'text',
  },
  outgoing: {
    fill: 'bg-bubble-outgoing-inset',
    bar: 'bg-on-bubble-outgoing-muted',
    titleColor: 'on-bubble-outgoing',
    textColor: 'on-bubble-outgoing',
  },
};

/** One line of a message's `text` under an optional `title`. `children` sit at its end. */
export function QuoteCard({ title, text, tone = 'surface', children }) {
  const { fill, bar, titleColor, textColor } = TONES[tone];
  return (
    <View className={`min-h-11 flex-row items-center gap-2 rounded-2xl px-2 py-1.5 ${fill}`}>
      <View className={`my-0.5 w-[3px] self-stretch rounded-full ${bar}`} />
      <View className="shrink grow items-start">
        {title ? (
          <Text variant="small" weight="600" color={titleColor} numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={textColor} numberOfLines={1}>
          {text.replace(/\s+/g, ' ')}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** `sender` is a contact, or null for a member whose profile is not stored. */
export function getAuthorName(t, { sender }) {
  return sender ? getContactFirstName(sender) : t('groups.unknownMember');
}

/** The quote at the top of the reply `message`. A tap scrolls to the original. */
export function Quote({ message, tone }) {
  const { t } = useTranslation();
  const runAction = useContext(MessageActionContext);
  const { original } = message.quote;
  if (!original) return <QuoteCard tone={tone} text={t('quote.unavailable')} />;
  return (
    <Touchable
      accessibilityHint={t('quote.showOriginal')}
      onPress={() => runAction('showOriginal', message)}
    >
      <QuoteCard
        tone={tone}
        title={original.status ? t('quote.you') : getAuthorName(t, original)}
        text={describeMessage(t, original)}
      />
    </Touchable>
  );
}
