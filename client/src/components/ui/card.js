import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export function Card({ className = '', children }) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-card-border bg-surface ${className}`}
    >
      {children}
    </View>
  );
}

/** A Card with an inset hairline between its children. */
export function RowCard({ className, children }) {
  return (
    <Card className={className}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View className="ms-[60px] h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/**
 * A row with an icon tile, for cards and sheets. Tappable if it has `onPress`. `value`, and
 * `children` before a chevron, move below the label if they do not fit beside it.
 */
export function MenuRow({
  icon,
  label,
  description,
  value,
  hasChevron = false,
  isDestructive = false,
  className = 'px-4',
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const tileFill = isDestructive ? 'bg-error-container' : 'bg-primary-container';
  return (
    <Container className={`min-h-[52px] flex-row items-center gap-3 py-2 ${className}`} {...props}>
      <View className={`h-8 w-8 items-center justify-center rounded-[10px] ${tileFill}`}>
        <Icon as={icon} color={isDestructive ? 'error' : 'on-primary-container'} size={18} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full items-start">
          <Text weight="500" color={isDestructive ? 'error' : 'text'}>
            {label}
          </Text>
          {description ? (
            <Text variant="small" color="text-muted">
              {description}
            </Text>
          ) : null}
        </View>
        {value === undefined ? null : (
          <Text variant="small" color="text-muted">
            {value}
          </Text>
        )}
        {hasChevron && children}
      </View>
      {hasChevron ? (
        <View className="-ms-1.5">
          <Icon as={ChevronRight} color="text-muted" size={18} />
        </View>
      ) : (
        children
      )}
    </Container>
  );
}
