import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/navigation';
import { classes } from './classes';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { PageTitle } from './PageTitle';
import { ScreenStatusBar } from './ScreenStatusBar';
import { AboveTabBar } from './TabBar';
import { Text } from './Text';

const headerGrounds = { plain: 'bg-ground', brand: 'bg-brand-strong', dark: 'bg-ink' };

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. A route says where to go when there is no history; `true` means Home. */
  back?: boolean | Href;
  /** Controls at the right of the title. */
  actions?: ReactNode;
  /** Replaces the title row, on the ground that `headerTone` names. */
  header?: ReactNode;
  headerTone?: keyof typeof headerGrounds;
  /** Pinned under the header, such as `<OfflineBanner />`. */
  banner?: ReactNode;
  /** Pinned at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** `false` gives an unpadded area that fills the screen, for a list or a map. */
  scroll?: boolean;
  /** Uses a tablet's whole width instead of a centred column. */
  wide?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back = false,
  actions,
  header,
  headerTone = 'plain',
  banner,
  footer,
  scroll = true,
  wide = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(AboveTabBar) ? 0 : insets.bottom;
  const column = classes('w-full self-center', wide ? 'max-w-wide' : 'max-w-page');
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const onColor = headerTone !== 'plain';

  return (
    <View role="main" className="flex-1 bg-ground">
      <PageTitle title={title} />
      <ScreenStatusBar light={onColor} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={headerGrounds[headerTone]} style={{ paddingTop: insets.top, ...sides }}>
          <View className={column}>
            {header ?? (
              <View className="min-h-16 flex-row items-center gap-3 px-gutter py-2.5">
                {back && (
                  <IconButton
                    icon={ArrowLeft}
                    label="Back"
                    variant={onColor ? 'veil' : 'white'}
                    onPress={() => goBack(back === true ? '/home' : back)}
                  />
                )}
                <View className="flex-1">
                  <Text variant={back ? 'title' : 'display'} level={1} color={onColor ? 'white' : 'ink'}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="label" weight="medium" color={onColor ? 'white' : 'muted'}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                {actions}
              </View>
            )}
          </View>
        </View>
        <View className="flex-1" style={sides}>
          <View className={column}>{banner}</View>
          {scroll ? (
            <FormScroll
              tabIndex={0}
              content={{
                className: classes(column, 'grow gap-3 px-gutter pt-2'),
                style: { paddingBottom: 24 + (footer ? 0 : bottomInset) },
              }}
            >
              {children}
            </FormScroll>
          ) : (
            <View className={classes(column, 'flex-1')} style={{ paddingBottom: footer ? 0 : bottomInset }}>
              {children}
            </View>
          )}
        </View>
        {footer ? (
          <View className="border-t border-line bg-white" style={{ paddingBottom: bottomInset, ...sides }}>
            <View className={classes(column, 'gap-2 px-gutter py-3')}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
