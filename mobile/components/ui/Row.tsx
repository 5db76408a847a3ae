import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from './Card';
import { Icon, IconTile, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface RowProps {
  icon: Glyph;
  title: string;
  detail?: string;
  onPress?: () => void;
  /** Takes the chevron's place, such as a `<Switch />`. */
  trailing?: ReactNode;
  danger?: boolean;
}

const ROW = 'min-h-16 flex-row items-center gap-3 px-4 py-2.5';

export function Row({ icon, title, detail, onPress, trailing, danger = false }: RowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={danger ? 'danger' : 'neutral'} />
      <View className="flex-1">
        <Text variant="strong" color={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="label" weight="medium" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} color="hint" />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} className={`${ROW} web:-outline-offset-2`}>
      {content}
    </Tappable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="strong" level={2} className="mt-2">
          {title}
        </Text>
      ) : null}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider className="ml-[68px]" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
